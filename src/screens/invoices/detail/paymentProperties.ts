import type { TFunction } from 'i18next';

import type { Invoice } from '../../../api/invoices';
import { formatIban, formatReference, isQrIban } from '../../../utils/iban';

export type Property = { label: string; value: string };

function formatCreditorAddress(invoice: Invoice): string {
  const lines = [
    [invoice.creditorStreet, invoice.creditorBuildingNumber],
    [invoice.creditorPostalCode, invoice.creditorTown],
    [invoice.creditorCountry],
  ];
  return lines
    .map(parts => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

/** Returns the non-empty details of `invoice` that the bank gets besides name and amount. */
export function listPaymentProperties(
  invoice: Invoice,
  t: TFunction,
): Property[] {
  const iban = invoice.iban ?? '';
  return [
    {
      label: t(
        isQrIban(iban)
          ? 'invoices.properties.qrIban'
          : 'invoices.properties.iban',
      ),
      value: formatIban(iban),
    },
    {
      label: t('invoices.fields.reference'),
      value: formatReference(invoice.reference ?? ''),
    },
    { label: t('invoices.fields.message'), value: invoice.message ?? '' },
    {
      label: t('invoices.properties.address'),
      value: formatCreditorAddress(invoice),
    },
  ].filter(property => property.value !== '');
}
