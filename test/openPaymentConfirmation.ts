import { buildScheduledDetail } from './factories/payments';
import { pressButton } from './formActions';
import { renderInvoiceDetail } from './renderInvoiceDetail';

export const PAYMENTS_PATH = '/invoices/{invoice_id}/payments';

export async function openPaymentConfirmation(
  options: Parameters<typeof renderInvoiceDetail>[0] = {},
) {
  const context = await renderInvoiceDetail(options);
  context.server.respond('post', PAYMENTS_PATH, () =>
    context.storeDetail(buildScheduledDetail()),
  );
  await pressButton(/^Pay (CHF|anyway)/);
  const getPaymentBodies = () =>
    context.server
      .getRequests('post', PAYMENTS_PATH)
      .map(request => request.body);
  return { ...context, getPaymentBodies };
}
