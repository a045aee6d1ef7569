import type { Invoice } from '../../src/api/invoices';
import type {
  PayableInvoice,
  PaymentReview,
} from '../../src/api/invoiceSelection';
import { buildInvoice } from './payments';

export const ELECTRICITY = buildInvoice();
export const PHONE = buildInvoice({
  id: 'invoice-2',
  documentId: 'document-2',
  creditorName: 'Fonaris Telecom AG',
  amount: '19.95',
});
export const HOTEL = buildInvoice({
  id: 'invoice-3',
  documentId: 'document-3',
  creditorName: 'Hôtel Belrive SA',
  amount: '354.00',
  currency: 'EUR',
});

export function buildPayableInvoice(
  invoice: Invoice,
  overrides: Partial<PayableInvoice> = {},
): PayableInvoice {
  return {
    invoice,
    warnings: [],
    latestExecutionDate: '2099-12-31',
    earlierBusinessDay: null,
    transactionAccountError:
      invoice.currency === 'EUR' ? 'transaction_account_chf_only' : null,
    qrBillError: null,
    ...overrides,
  };
}

export function buildPaymentReview(
  invoices: Invoice[],
  overrides: Partial<PaymentReview> = {},
): PaymentReview {
  return {
    payable: invoices.map(invoice => buildPayableInvoice(invoice)),
    excluded: [],
    unavailableInvoiceIds: [],
    ...overrides,
  };
}
