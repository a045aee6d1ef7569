import { screen, waitFor } from '@testing-library/react-native';

import { buildInvoiceDetail } from '../../../../test/factories/payments';
import { pressButton } from '../../../../test/formActions';
import { renderInvoiceDetail } from '../../../../test/renderInvoiceDetail';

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
  server.respond('post', '/invoices/{invoice_id}/dismiss', undefined);
  server.respond('post', RESTORE_PATH, buildInvoiceDetail());
  await pressButton('More actions');
  await pressButton('Not an invoice');

  await pressButton('Undo');

  await waitFor(() =>
    expect(server.getRequests('post', RESTORE_PATH)).toHaveLength(1),
  );
});
