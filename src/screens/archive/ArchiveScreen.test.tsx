import { act, screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import {
  buildDocument,
  buildPartner,
  buildSearchHit,
  buildTag,
} from '../../../test/factories/documents';
import type { MockServer } from '../../../test/mockServer';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { lightTheme } from '../../theme/themes';
import { ArchiveScreen } from './ArchiveScreen';

const policy = buildDocument({
  status: 'archived',
  archivedAt: '2027-01-09T08:00:00Z',
});

async function renderArchive() {
  const server = createDocumentServer({
    documents: [policy],
    tags: [buildTag('Tax', 6)],
    partners: [buildPartner()],
  });
  server.respond('get', '/senders', {
    items: [{ key: 'sender-key', name: 'Steueramt', documentCount: 1 }],
  });
  server.respond('get', '/recent-searches', {
    items: [
      {
        id: 'search-1',
        query: 'premium',
        filters: { tagIds: ['tax'] },
        searchedAt: '2027-01-09T08:00:00Z',
      },
    ],
  });
  const context = await renderComponent(<ArchiveScreen />, { server });
  await screen.findByText('Household policy');
  return context;
}

function getSearchField() {
  return screen.getByLabelText('Search all documents');
}

function waitForSearch(server: MockServer, expectedBody: object) {
  return waitFor(() =>
    expect(server.getRequests('post', '/search').at(-1)?.body).toMatchObject(
      expectedBody,
    ),
  );
}

it('groups the documents by the month of their date', async () => {
  const lease = buildDocument({
    ...policy,
    id: 'lease',
    documentDate: '2019-03-04',
  });
  const server = createDocumentServer({ documents: [policy, lease] });

  await renderComponent(<ArchiveScreen />, { server });

  expect(
    await screen.findByRole('heading', { name: 'March 2019' }),
  ).toBeOnTheScreen();
});

describe('search', () => {
  it('highlights the match in the snippet', async () => {
    const { user, server } = await renderArchive();
    const snippet = [
      { text: 'your annual ', isMatch: false },
      { text: 'premium', isMatch: true },
    ];
    server.respond('post', '/search', {
      items: [buildSearchHit(policy, snippet)],
      nextCursor: null,
    });

    await user.paste(getSearchField(), 'prem');

    expect(await screen.findByText('premium')).toHaveStyle({
      backgroundColor: lightTheme.colors.highlight,
    });
  });

  it('shows suggestions when nothing matches', async () => {
    const { user, server } = await renderArchive();
    server.respond('post', '/search', { items: [], nextCursor: null });

    await user.paste(getSearchField(), '(*&');

    expect(await screen.findByText('No documents found')).toBeOnTheScreen();
  });

  it('keeps an offline query and runs it on reconnect', async () => {
    const { user, services } = await renderArchive();
    act(() => services.connectivity.setConnected(false));
    await user.paste(getSearchField(), 'policy');
    await screen.findByText(/Search needs a connection/, {
      includeHiddenElements: true,
    });

    act(() => services.connectivity.setConnected(true));

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });
});

describe('recent searches', () => {
  it('records a search once, when it is submitted', async () => {
    const { user, server } = await renderArchive();

    await user.type(getSearchField(), 'rent', { submitEditing: true });

    await waitFor(() =>
      expect(
        server.getRequests('post', '/recent-searches').map(({ body }) => body),
      ).toEqual([{ query: 'rent', filters: {} }]),
    );
  });

  it('records a search whose results were only read', async () => {
    const { server } = await renderArchive();

    await fillFields({ 'Search all documents': 'rent' });

    await waitFor(() =>
      expect(server.getRequests('post', '/recent-searches')[0]?.body).toEqual({
        query: 'rent',
        filters: {},
      }),
    );
  });

  it('runs a recent search with its filters', async () => {
    const { server } = await renderArchive();

    await pressButton('premium · Tax');

    await waitForSearch(server, {
      query: 'premium',
      filters: { tagIds: ['tax'] },
    });
  });

  it('clears the history', async () => {
    const { user, server } = await renderArchive();
    const clearButton = await screen.findByRole('button', { name: 'Clear' });
    server.respond('delete', '/recent-searches');
    server.respond('get', '/recent-searches', { items: [] });

    await user.press(clearButton);

    await waitFor(() =>
      expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen(),
    );
  });
});

describe('filters', () => {
  async function openFilterSheet() {
    const context = await renderArchive();
    await pressButton('Filter');
    return context;
  }

  it('searches with a typed date and the document type', async () => {
    const { user, server } = await openFilterSheet();

    await fillFields({ From: '1.1.25' });
    await user.press(screen.getByRole('tab', { name: 'Invoice' }));
    await pressButton('Show results');

    await waitForSearch(server, {
      filters: { dateFrom: '2025-01-01', dateTo: null, type: 'invoice' },
    });
  });

  it.each([
    ['Aarlicht Energie AG', { partnerId: 'partner-1', senderKey: null }],
    ['Steueramt', { partnerId: null, senderKey: 'sender-key' }],
  ])('searches for documents from %s', async (name, filters) => {
    const { user, server } = await openFilterSheet();

    await pressButton('Sender or partner, Anyone');
    await user.press(await screen.findByRole('radio', { name }));
    await pressButton('Show results');

    await waitForSearch(server, { filters });
  });

  it('searches for a quarter of the chosen year', async () => {
    const { user, server } = await openFilterSheet();

    await fillFields({ From: '1.1.19' });
    await user.press(screen.getByRole('checkbox', { name: 'Q3 2019' }));
    await pressButton('Show results');

    await waitForSearch(server, {
      filters: { dateFrom: '2019-07-01', dateTo: '2019-09-30' },
    });
  });

  it('replaces the type Invoice by a chosen category', async () => {
    const { user, server } = await openFilterSheet();

    await user.press(await screen.findByRole('tab', { name: 'Invoice' }));
    await user.press(screen.getByRole('checkbox', { name: 'Contract' }));
    await pressButton('Show results');

    await waitForSearch(server, {
      filters: { category: 'contract', type: null },
    });
  });

  it('rejects an end date before the start date', async () => {
    await openFilterSheet();

    await fillFields({ From: '01.06.2026' });
    await fillFields({ To: '31.05.2026' });
    await pressButton('Show results');

    expect(
      await screen.findByText('This is before the start date.'),
    ).toBeOnTheScreen();
  });

  it('returns to the overview when the last filter is removed', async () => {
    await renderArchive();
    await pressButton('Tax, 6');

    await pressButton('Remove filter Tax');

    expect(await screen.findByText('January 2026')).toBeOnTheScreen();
  });
});

it('keeps the export sheet open with the error of an interrupted download', async () => {
  const { server, services } = await renderArchive();
  server.respond('post', '/exports', {
    downloadPath: '/exports/token',
    fileName: 'Couvert.zip',
    documentCount: 1,
    sizeBytes: 1024,
    unreadableTitles: [],
  });
  server.disconnect('get', '/health');
  services.files.downloadFile.mockRejectedValue(new Error('Connection reset'));
  await fillFields({ 'Search all documents': 'policy' });

  await pressButton('Export');
  await pressButton('Export and share');

  await screen.findByText(/Search needs a connection/, {
    includeHiddenElements: true,
  });
  expect(
    screen.getByRole('button', { name: 'Export and share' }),
  ).toBeOnTheScreen();
});
