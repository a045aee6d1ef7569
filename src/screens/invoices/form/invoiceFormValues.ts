import type { InvoiceEdit } from '../../../api/invoiceMutations';
import type { Invoice } from '../../../api/invoices';
import {
  formatIban,
  formatReference,
  normalizeIban,
} from '../../../utils/iban';
import { formatAmount, parseAmount, type Currency } from '../../../utils/money';

export type InvoiceFieldName = Invoice['fieldsToCheck'][number];

export type InvoiceFormValues = Record<
  Exclude<InvoiceFieldName, 'currency'>,
  string
> & {
  currency: Currency | '';
};

export function toFormValues(invoice: Invoice): InvoiceFormValues {
  return {
    creditorName: invoice.creditorName ?? '',
    iban: formatIban(invoice.iban ?? ''),
    reference: formatReference(invoice.reference ?? ''),
    amount: invoice.amount === null ? '' : formatAmount(invoice.amount),
    currency: invoice.currency ?? '',
    dueDate: invoice.dueDate ?? '',
    message: invoice.message ?? '',
    creditorStreet: invoice.creditorStreet ?? '',
    creditorBuildingNumber: invoice.creditorBuildingNumber ?? '',
    creditorPostalCode: invoice.creditorPostalCode ?? '',
    creditorTown: invoice.creditorTown ?? '',
    creditorCountry: invoice.creditorCountry ?? '',
  };
}

export function parseMoney({
  amount,
  currency,
}: Pick<InvoiceFormValues, 'amount' | 'currency'>) {
  return {
    amount: parseAmount(amount, currency || undefined),
    currency: currency || null,
  };
}

/** Includes the unchanged fields, because the server counts every submitted value as checked. */
export function toInvoiceEdit(
  values: InvoiceFormValues,
  version: number,
): InvoiceEdit {
  return {
    ...values,
    ...parseMoney(values),
    iban: normalizeIban(values.iban),
    dueDate: values.dueDate || null,
    version,
  };
}
