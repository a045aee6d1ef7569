import type { AxiosInstance } from 'axios';

/** Saves `changes` on the invoice's current version, as the user of `api`. */
export async function editInvoice(
  api: AxiosInstance,
  invoiceId: string,
  changes: Record<string, string | null>,
) {
  const path = `/invoices/${invoiceId}`;
  const { version } = (await api.get(path)).data.invoice;
  await api.patch(path, { version, ...changes });
}
