import { screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../../test/documentServer';
import {
  buildDocument,
  buildPartner,
  buildTag,
  DOCUMENT_ID,
} from '../../../../test/factories/documents';
import { fillFields, pressButton } from '../../../../test/formActions';
import type { MockServer } from '../../../../test/mockServer';
import { renderApp } from '../../../../test/renderApp';
import type { DocumentDetail } from '../../../api/documents';

const EDIT_PATH = '/documents/{document_id}';

async function renderDetail(overrides: Partial<DocumentDetail> = {}) {
  const document = buildDocument(overrides);
  const server = createDocumentServer({
    documents: [document],
    partners: [buildPartner()],
  });
  server.respond('patch', EDIT_PATH, document);
  const context = await renderApp({
    server,
    route: ['DocumentDetail', { documentId: DOCUMENT_ID }],
  });
  await screen.findByText('Details');
  return context;
}

async function openSheet(overrides: Partial<DocumentDetail> = {}) {
  const context = await renderDetail(overrides);
  await pressButton('Edit');
  await screen.findByLabelText('Title');
  return context;
}

async function saveDetails(server: MockServer) {
  await pressButton('Save');
  await waitFor(() =>
    expect(server.getRequests('patch', EDIT_PATH)).toHaveLength(1),
  );
  return server.getRequests('patch', EDIT_PATH)[0].body;
}

it.each(['04.03.2019', 'Contract', '2025', '27.01.2027', 'policy.pdf'])(
  'shows the detail %s',
  async text => {
    await renderDetail({
      documentDate: '2019-03-04',
      category: 'contract',
      taxYear: 2025,
      deadline: '2027-01-27',
    });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('sends only the edited values', async () => {
  const { user, server } = await openSheet({ taxYear: 2025 });

  await fillFields({ Date: '4.3.19' });
  await user.press(screen.getByRole('checkbox', { name: 'Contract' }));

  expect(await saveDetails(server)).toEqual({
    documentDate: '2019-03-04',
    category: 'contract',
  });
});

it('clears the tax year', async () => {
  const { user, server } = await openSheet({ taxYear: 2012 });

  await user.press(screen.getByRole('tab', { name: 'None' }));

  expect(await saveDetails(server)).toEqual({ taxYear: null });
});

it('takes a typed tax year', async () => {
  const { user, server } = await openSheet();

  await user.press(screen.getByRole('tab', { name: 'Other' }));
  await fillFields({ Year: '2012' });

  expect(await saveDetails(server)).toEqual({ taxYear: 2012 });
});

it('takes the sender from the list of partners', async () => {
  const { user, server } = await openSheet();

  await pressButton('Choose a sender');
  await user.press(
    await screen.findByRole('radio', { name: 'Aarlicht Energie AG' }),
  );

  expect(await saveDetails(server)).toEqual({
    senderName: 'Aarlicht Energie AG',
  });
});

it('names an invalid date on its field', async () => {
  await openSheet();

  await fillFields({ Deadline: '31.2.27' });

  expect(
    await screen.findByText('Enter a date such as 31.12.2026.'),
  ).toBeOnTheScreen();
});

it('offers no other category for an invoice', async () => {
  await openSheet({ isInvoice: true, category: 'invoice' });

  expect(screen.queryByRole('checkbox', { name: 'Letter' })).toBeNull();
});

it('shows both values of an edit in the history', async () => {
  await renderDetail({
    history: [
      {
        id: 'event-1',
        kind: 'edited',
        actorName: 'Reto Zumbühl',
        detail: null,
        changes: [],
        detailChanges: [
          { field: 'category', previousValue: 'letter', newValue: 'receipt' },
        ],
        createdAt: '2027-01-09T08:31:00Z',
      },
    ],
  });

  expect(screen.getByText('Letter')).toBeOnTheScreen();
  expect(screen.getByText('→ Receipt')).toBeOnTheScreen();
});

describe('a tag such as "Tax 2025"', () => {
  async function renderTaggedDetail() {
    const context = await renderDetail({ tags: [buildTag('Tax 2025')] });
    context.server.respond('patch', '/documents', { undoChanges: [] });
    return context;
  }

  function waitForChange(server: MockServer, expected: object) {
    return waitFor(() =>
      expect(server.getRequests('patch', '/documents')[0]?.body).toMatchObject({
        changes: [expected],
      }),
    );
  }

  it('offers the tax year beside the tags', async () => {
    const { server } = await renderTaggedDetail();

    await pressButton('Add to tax year 2025');

    await waitForChange(server, { taxYear: 2025 });
  });

  it('offers the tax year when archiving', async () => {
    const { user, server } = await renderTaggedDetail();
    await pressButton('Archive');

    await user.press(
      await screen.findByRole('checkbox', { name: 'Add to tax year 2025' }),
    );
    await pressButton('Archive with 1 tag');

    await waitForChange(server, { status: 'archived', taxYear: 2025 });
  });

  it('offers nothing for a document that has a tax year', async () => {
    await renderDetail({ tags: [buildTag('Tax 2025')], taxYear: 2024 });

    expect(screen.queryByText('Add to tax year 2025')).toBeNull();
  });
});
