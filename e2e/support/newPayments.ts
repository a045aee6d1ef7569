import type { AxiosInstance } from 'axios';
import type { TestAccount } from './accounts';
import { devApi } from './devApi';

export const RENT = {
  creditorName: 'Immobiliare Ceresiana SA',
  creditorTown: 'Lugano',
  creditorCountry: 'CH',
  iban: 'CH5604835012345678009',
  amount: '1670.00',
  currency: 'CHF',
};

/** Creates an open invoice without a document, and returns its id. */
export async function createNewPayment(
  api: AxiosInstance,
  details: Record<string, string> = {},
): Promise<string> {
  return (await api.post('/invoices', { ...RENT, ...details })).data.invoice.id;
}

export async function markPaid(
  api: AxiosInstance,
  invoiceId: string,
  paidDate: string,
) {
  await api.post('/invoices/mark-paid', { invoiceIds: [invoiceId], paidDate });
}

/** Creates the invoices that the account's repeats have due on the ISO date `today`. */
export async function runRepeats(account: TestAccount, today: string) {
  await devApi.post(`/accounts/${account.accountId}/repeat-runs`, { today });
}
