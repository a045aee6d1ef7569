import { buildInvoiceDetail } from './factories/payments';
import { renderInvoiceDetail } from './renderInvoiceDetail';

export const INVOICE_PATH = '/invoices/{invoice_id}';

/** Renders Invoice Detail with a server that answers a save with `savedDetail`. */
export async function renderInvoiceForm(
  detail = buildInvoiceDetail(),
  savedDetail = buildInvoiceDetail({ version: 2 }),
) {
  const context = await renderInvoiceDetail({ detail });
  context.server.respond('patch', INVOICE_PATH, () =>
    context.storeDetail(savedDetail),
  );
  return context;
}
