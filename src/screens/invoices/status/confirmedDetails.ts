import type { Invoice } from '../../../api/invoices';
import type { Payment } from '../../../api/payments';

/** The details that a payment copies from its invoice at the confirmation. */
const COPIED_FIELDS = [
  'creditorName',
  'creditorStreet',
  'creditorBuildingNumber',
  'creditorPostalCode',
  'creditorTown',
  'creditorCountry',
  'iban',
  'reference',
  'message',
  'amount',
  'currency',
] as const;

/** Returns `invoice` with the details that it had when `payment` was confirmed. */
export function getConfirmedInvoice(
  invoice: Invoice,
  payment: Payment,
): Invoice {
  return {
    ...invoice,
    ...Object.fromEntries(COPIED_FIELDS.map(name => [name, payment[name]])),
  };
}

export function isEditedSince(invoice: Invoice, payment: Payment): boolean {
  return COPIED_FIELDS.some(name => invoice[name] !== payment[name]);
}
