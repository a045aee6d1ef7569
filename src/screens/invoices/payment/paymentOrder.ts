import { v4 as createUuid } from 'uuid';

import type { BankAccount } from '../../../api/bankAccounts';
import type { Invoice, InvoiceDetail } from '../../../api/invoices';
import type { PaymentRequest } from '../../../api/payments';
import type { PaymentOptions } from './paymentOptions';

/**
 * A snapshot of what the user is asked to confirm. Live updates do not change it, so the server
 * refuses it after a concurrent edit, and a retry repeats its `clientId`.
 */
export type PaymentOrder = {
  invoice: Invoice;
  bankAccount: BankAccount | null;
  request: PaymentRequest;
};

/** Returns null while `options.blocker` is set. The caller has had `detail.warnings` confirmed. */
export function createPaymentOrder(
  { invoice, warnings }: InvoiceDetail,
  options: PaymentOptions,
): PaymentOrder | null {
  const { bankAccount, executionDate, blocker } = options;
  if (blocker !== null) {
    return null;
  }
  return {
    invoice,
    bankAccount,
    request: {
      clientId: createUuid(),
      invoiceVersion: invoice.version,
      sourceType: bankAccount ? 'bank' : 'transaction',
      bankAccountId: bankAccount?.id ?? null,
      executionDate,
      confirmedWarnings: warnings.map(warning => warning.kind),
    },
  };
}
