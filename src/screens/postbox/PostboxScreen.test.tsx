import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subSeconds } from 'date-fns';
import { RefreshControl } from 'react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { ACCOUNT_ID } from '../../../test/factories/accounts';
import { buildDocument } from '../../../test/factories/documents';
import type { MockServer } from '../../../test/mockServer';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import { QUERY_CACHE_STORAGE_KEY } from '../../api/queryPersistence';
import * as listItemModule from '../../components/documents/DocumentListItem';
import { PostboxScreen } from './PostboxScreen';

const policy = buildDocument();

function buildLetters(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildDocument({
      id: `letter-${index}`,
      title: `Letter ${index}`,
      receivedAt: subSeconds(policy.receivedAt, index + 1).toISOString(),
    }),
  );
}

function emitDocumentChange(server: MockServer, resourceId?: string) {
  return server.emitAccountEvent({
    type: 'document_changed',
    accountId: ACCOUNT_ID,
    resourceId,
  });
}

async function renderLoadedPostbox(documents = [policy]) {
  const context = await renderComponent(<PostboxScreen />, {
    server: createDocumentServer({ documents }),
  });
  await screen.findByText(documents[0]!.title);
  return context;
}

afterEach(() => jest.restoreAllMocks());

describe('states', () => {
  it('shows a placeholder during the first load', async () => {
    const server = createDocumentServer();
    server.hold('get', '/documents');

    await renderComponent(<PostboxScreen />, { server });

    expect(
      await screen.findByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('shows the postbox address when there is no mail', async () => {
    await renderComponent(<PostboxScreen />, {
      server: createDocumentServer(),
      account: { postboxEmail: 'lena.k7m2@couvert.example' },
    });

    expect(
      await screen.findByText(
        'No mail yet — scan, upload or forward e-mails to your postbox address',
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('lena.k7m2@couvert.example'),
    ).toBeOnTheScreen();
  });

  it('loads the list on retry after a timeout', async () => {
    const server = createDocumentServer();
    server.timeOut('get', '/documents');
    await renderComponent(<PostboxScreen />, { server });
    await screen.findByText('This is taking too long');
    server.respond('get', '/documents', { items: [policy], nextCursor: null });

    await pressButton('Try again');

    expect(await screen.findByText('Household policy')).toBeOnTheScreen();
  });

  it('keeps the rows when pull to refresh fails', async () => {
    const { server } = await renderLoadedPostbox();
    server.timeOut('get', '/documents');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(
      await screen.findByText(/You see the saved version/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Household policy')).toBeOnTheScreen();
  });

  it('hides the cached rows when the server denies access', async () => {
    const { server } = await renderLoadedPostbox();
    server.fail('get', '/documents', 403, 'role_forbidden');

    await emitDocumentChange(server);

    expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
    expect(screen.queryByText('Household policy')).toBeNull();
  });

  it('keeps the rows readable offline', async () => {
    const { services } = await renderLoadedPostbox();

    act(() => services.connectivity.setConnected(false));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Household policy')).toBeOnTheScreen();
  });

  it('appends the next page', async () => {
    const server = createDocumentServer();
    server.respond('get', '/documents', ({ query }) =>
      query.cursor === 'page-2'
        ? { items: [policy], nextCursor: null }
        : { items: buildLetters(2), nextCursor: 'page-2' },
    );

    await renderComponent(<PostboxScreen />, { server });

    expect(await screen.findByText('Household policy')).toBeOnTheScreen();
  });
});

describe('performance', () => {
  it('mounts only the visible rows of 10,000 documents', async () => {
    await renderLoadedPostbox(buildLetters(10_000));

    expect(screen.getAllByText(/^Letter \d+$/).length).toBeLessThan(20);
  });

  it('renders only the changed row after a live update', async () => {
    const letters = buildLetters(5);
    const { server } = await renderLoadedPostbox(letters);
    const renderRow = jest.spyOn(listItemModule, 'DocumentListItem');
    letters[2] = { ...letters[2], title: 'Renamed' };

    await emitDocumentChange(server, 'letter-2');
    await screen.findByText('Renamed');

    expect(renderRow.mock.calls.map(([props]) => props.document.id)).toEqual([
      'letter-2',
    ]);
  });

  it('renders only the new row when mail arrives', async () => {
    const letters = buildLetters(5);
    const { server } = await renderLoadedPostbox(letters);
    const renderRow = jest.spyOn(listItemModule, 'DocumentListItem');
    letters.unshift(policy);

    await emitDocumentChange(server, policy.id);
    await screen.findByText('Household policy');

    expect(renderRow.mock.calls.map(([props]) => props.document.id)).toEqual([
      policy.id,
    ]);
  });

  it('shows the cached rows after a restart before any request returns', async () => {
    const { services, server, unmount } = await renderLoadedPostbox();
    await waitFor(() =>
      expect(services.keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY)).toContain(
        'Household policy',
      ),
    );
    unmount();
    (
      ['/me', '/accounts', '/documents', '/documents/unread-count'] as const
    ).forEach(path => server.hold('get', path));

    await renderComponent(<PostboxScreen />, { server, services });

    expect(await screen.findByText('Household policy')).toBeOnTheScreen();
  });
});
