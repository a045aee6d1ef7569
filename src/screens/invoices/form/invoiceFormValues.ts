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

export const CURRENCIES: Currency[] = ['CHF', 'EUR'];

/** In the order of the form. */
export const INVOICE_FIELD_NAMES: InvoiceFieldName[] = [
  'creditorName',
  'iban',
  'reference',
  'amount',
  'currency',
  'dueDate',
  'message',
  'creditorStreet',
  'creditorBuildingNumber',
  'creditorPostalCode',
  'creditorTown',
  'creditorCountry',
];

/** `details` is an invoice, or its `extractedValues`. */
export function toFormValues(
  details: Partial<Record<InvoiceFieldName, string | null>>,
): InvoiceFormValues {
  return {
    creditorName: details.creditorName ?? '',
    iban: formatIban(details.iban ?? ''),
    reference: formatReference(details.reference ?? ''),
    amount: details.amount ? formatAmount(details.amount) : '',
    currency: CURRENCIES.find(currency => currency === details.currency) ?? '',
    dueDate: details.dueDate ?? '',
    message: details.message ?? '',
    creditorStreet: details.creditorStreet ?? '',
    creditorBuildingNumber: details.creditorBuildingNumber ?? '',
    creditorPostalCode: details.creditorPostalCode ?? '',
    creditorTown: details.creditorTown ?? '',
    creditorCountry: details.creditorCountry ?? '',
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

export function listChangedNames(
  values: InvoiceFormValues,
  baseValues: InvoiceFormValues,
): InvoiceFieldName[] {
  return INVOICE_FIELD_NAMES.filter(name => values[name] !== baseValues[name]);
}

/** Returns `values` in the API's notation. */
export function toDetails(values: InvoiceFormValues) {
  return {
    ...values,
    ...parseMoney(values),
    iban: normalizeIban(values.iban),
    dueDate: values.dueDate || null,
  };
}

/** Returns the fields of `values` that differ from `savedValues`, in the API's notation. */
export function toChangedDetails(
  values: InvoiceFormValues,
  savedValues: InvoiceFormValues,
): Pick<InvoiceEdit, InvoiceFieldName> {
  const details = toDetails(values);
  return Object.fromEntries(
    listChangedNames(values, savedValues).map(name => [name, details[name]]),
  );
}
