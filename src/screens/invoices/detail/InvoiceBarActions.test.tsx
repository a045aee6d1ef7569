import { screen, waitFor } from '@testing-library/react-native';

import { ACCOUNT_ID } from '../../../../test/factories/accounts';
import { buildInvoiceDetail } from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

const DISMISS_PATH = '/invoices/{invoice_id}/dismiss';
const RESTORE_PATH = '/invoices/{invoice_id}/restore';

it.each([
  ['Mark as paid', { canMarkPaid: false }],
  ['Not an invoice', { canDismiss: false }],
])('omits "%s" without the permission', async (actionName, permissions) => {
  await renderInvoiceDetail({ detail: buildInvoiceDetail({}, permissions) });

  await pressButton('More actions');

  expect(await screen.findByText('Go to document')).toBeOnTheScreen();
  expect(screen.queryByText(actionName)).not.toBeOnTheScreen();
});

it('restores only the dismissed invoice on Undo', async () => {
  const { server } = await renderInvoiceDetail();
  server.respond('post', DISMISS_PATH, undefined);
  server.respond('post', RESTORE_PATH, buildInvoiceDetail());
  await pressButton('More actions');
  await pressButton('Not an invoice');

  await pressButton('Undo');

  await waitFor(() =>
    expect(server.getRequests('post', RESTORE_PATH)).toHaveLength(1),
  );
});

it.each([
  ['pending', 'hold'],
  ['lost', 'timeOut'],
] as const)(
  'offers Undo once the invoice is dismissed, although the response is %s',
  async (_, behavior) => {
    const { server } = await renderInvoiceDetail();
    server[behavior]('post', DISMISS_PATH);
    await pressButton('More actions');
    await pressButton('Not an invoice');

    server.fail('get', '/invoices/{invoice_id}', 404, 'not_found');
    await server.emitAccountEvent({
      type: 'invoice_changed',
      accountId: ACCOUNT_ID,
    });

    expect(
      await screen.findByRole('button', { name: 'Undo' }),
    ).toBeOnTheScreen();
  },
);

it('offers no Undo if the invoice was dismissed before the request', async () => {
  const { server } = await renderInvoiceDetail();
  server.fail('post', DISMISS_PATH, 404, 'not_found');
  server.fail('get', '/invoices/{invoice_id}', 404, 'not_found');
  await pressButton('More actions');

  await pressButton('Not an invoice');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});
