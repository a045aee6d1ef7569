import { randomUUID } from 'node:crypto';
import type { AxiosInstance } from 'axios';
import { createApiClient, type TestUser } from './accounts';
import { setBankBehavior } from './bank';
import { deliverLetter } from './incomingMail';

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

/** Delivers a bill and schedules its payment from the balance of `user`. */
export async function deliverScheduledBill(user: TestUser, subject: string) {
  const api = createApiClient(user);
  const { invoiceId, reference } = await deliverLetter(user, { subject });
  const path = `/invoices/${invoiceId}`;
  const { version, dueDate } = (await api.get(path)).data.invoice;
  await setBankBehavior(reference, 'hold');
  await api.post(`${path}/payments`, {
    clientId: randomUUID(),
    invoiceVersion: version,
    executionDate: dueDate,
    sourceType: 'transaction',
    confirmedWarnings: ['first_payment'],
  });
}
