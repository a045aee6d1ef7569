import { screen, waitFor } from '@testing-library/react-native';

import { ACCOUNT_ID, USER_ID } from '../../../../test/factories/accounts';
import { buildDocument } from '../../../../test/factories/documents';
import {
  buildInvoice,
  buildInvoiceDetail,
  buildInvoiceSummary,
  buildScheduledDetail,
} from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { createMockServer } from '../../../../test/mockServer';
import { renderApp } from '../../../../test/renderApp';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const CHECK_PATH = '/invoices/{invoice_id}/check';
const CHECK = {
  checkedBy: { id: 'user-2', name: 'Reto Zumbühl' },
  checkedAt: '2027-01-08T07:15:00Z',
};
const COMMENT = {
  commentCount: 3,
  latestComment: {
    id: 'comment-3',
    authorId: 'user-3',
    authorName: 'Nadia Ferrante',
    text: 'As agreed with Quellental.',
    createdAt: '2027-01-08T15:20:00Z',
  },
};
const ASSIGNMENT = { assignee: { id: 'user-3', name: 'Nadia Ferrante' } };

async function renderInvoiceList(invoice = buildInvoice()) {
  const server = createMockServer();
  server.respond('get', '/invoices/summary', buildInvoiceSummary());
  server.respond('get', '/invoices', { items: [invoice], nextCursor: null });
  await renderApp({ server, route: ['Tabs', { screen: 'Invoices' }] });
  await screen.findByText('Aarlicht Energie AG');
  return server;
}

describe.each([
  ['Checked by Reto Zumbühl', CHECK],
  ['As agreed with Quellental.', COMMENT],
  ['For Nadia Ferrante', ASSIGNMENT],
])('"%s"', (expectedText, values) => {
  it('is on the invoice', async () => {
    await renderInvoiceDetail({ detail: buildInvoiceDetail(values) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is on its row', async () => {
    await renderInvoiceList(buildInvoice(values));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it("updates the row after a colleague's comment", async () => {
  const server = await renderInvoiceList();
  server.respond('get', '/invoices', {
    items: [buildInvoice(COMMENT)],
    nextCursor: null,
  });
  server.respond(
    'get',
    '/documents/{document_id}',
    buildDocument({ id: 'document-1', commentCount: 3 }),
  );

  await server.emitAccountEvent({
    type: 'document_changed',
    accountId: ACCOUNT_ID,
    resourceId: 'document-1',
  });

  expect(
    await screen.findByText('As agreed with Quellental.'),
  ).toBeOnTheScreen();
});

it('lets a member who may not pay check the shown version', async () => {
  const { server, storeDetail } = await renderInvoiceDetail({
    detail: buildInvoiceDetail(
      { version: 4 },
      { canPay: false, canCheck: true },
    ),
  });
  server.respond('post', CHECK_PATH, () =>
    storeDetail(buildInvoiceDetail(CHECK)),
  );

  await pressButton('Mark as checked');

  await screen.findByText('Checked by Reto Zumbühl');
  expect(server.getRequests('post', CHECK_PATH)[0].body).toEqual({
    version: 4,
  });
});

it('leaves the form of uncertain details once the user has checked them', async () => {
  const { server, storeDetail } = await renderInvoiceDetail({
    detail: buildInvoiceDetail({ needsCheck: true }, { canCheck: true }),
  });
  const checkedBy = { id: USER_ID, name: 'Lena Brändli' };
  server.respond('post', CHECK_PATH, () =>
    storeDetail(buildInvoiceDetail({ ...CHECK, checkedBy })),
  );
  await pressButton('More actions');

  await pressButton('Mark as checked');

  expect(await screen.findByText('Pay from')).toBeOnTheScreen();
});

it('checks the version that was shown when the menu opened', async () => {
  const { server, emitChange } = await renderInvoiceDetail({
    detail: buildInvoiceDetail({ version: 4 }, { canCheck: true }),
  });
  server.fail('post', CHECK_PATH, 409, 'invoice_changed');
  await pressButton('More actions');
  await emitChange(
    buildInvoiceDetail({ version: 5, ...COMMENT }, { canCheck: true }),
  );
  await screen.findByText(COMMENT.latestComment.text, {
    includeHiddenElements: true,
  });

  await pressButton('Mark as checked');

  await screen.findByText(/has just been changed/);
  expect(server.getRequests('post', CHECK_PATH)[0].body).toEqual({
    version: 4,
  });
});

it('reports a check of details that have just changed', async () => {
  const { server } = await renderInvoiceDetail({
    detail: buildInvoiceDetail({}, { canCheck: true }),
  });
  server.fail('post', CHECK_PATH, 409, 'invoice_changed');
  await pressButton('More actions');

  await pressButton('Mark as checked');

  expect(await screen.findByText(/has just been changed/)).toBeOnTheScreen();
});

it("opens Forward from the invoice's menu", async () => {
  const { server } = await renderInvoiceDetail();
  server.respondByDefault('/recent-recipients', { items: [] });
  await pressButton('More actions');

  await pressButton('Forward');

  expect(await screen.findByText(buildDocument().title)).toBeOnTheScreen();
});

it('archives the document of a scheduled invoice', async () => {
  const { server } = await renderInvoiceDetail({
    detail: buildScheduledDetail({ canArchiveDocument: true }),
  });
  server.respond('get', '/tags', { items: [] });
  server.respond('patch', '/documents', { undoChanges: [] });

  await pressButton('Archive document');
  await pressButton('Archive without tags');

  await waitFor(() =>
    expect(server.getRequests('patch', '/documents')[0].body).toMatchObject({
      changes: [{ documentId: 'document-1', status: 'archived' }],
    }),
  );
});
