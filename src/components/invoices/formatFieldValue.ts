import type { TFunction } from 'i18next';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../utils/dates';
import { formatIban, formatReference } from '../../utils/iban';
import { formatAmount } from '../../utils/money';

type FieldName = Schemas['InvoiceFieldChange']['field'];

const FORMATTERS: Partial<Record<FieldName, (value: string) => string>> = {
  iban: formatIban,
  reference: formatReference,
  amount: formatAmount,
  dueDate: formatDate,
};

/** Returns the display text of an invoice field's `value`, which is in the API's notation. */
export function formatFieldValue(
  name: FieldName,
  value: string | null | undefined,
  t: TFunction,
): string {
  if (!value) {
    return t('invoices.emptyValue');
  }
  return FORMATTERS[name]?.(value) ?? value;
}
