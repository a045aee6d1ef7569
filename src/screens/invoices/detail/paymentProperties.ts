import type { TFunction } from 'i18next';

import type { Invoice } from '../../../api/invoices';
import type { Payment } from '../../../api/payments';
import { formatIban, formatReference, isQrIban } from '../../../utils/iban';

export type Property = { label: string; value: string };

function formatCreditorAddress(details: Invoice | Payment): string {
  const lines = [
    [details.creditorStreet, details.creditorBuildingNumber],
    [details.creditorPostalCode, details.creditorTown],
    [details.creditorCountry],
  ];
  return lines
    .map(parts => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}

/** Returns the non-empty `details` that the bank gets besides name and amount. */
export function listPaymentProperties(
  details: Invoice | Payment,
  t: TFunction,
): Property[] {
  const iban = details.iban ?? '';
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
      value: formatReference(details.reference ?? ''),
    },
    { label: t('invoices.fields.message'), value: details.message ?? '' },
    {
      label: t('invoices.properties.address'),
      value: formatCreditorAddress(details),
    },
  ].filter(property => property.value !== '');
}
