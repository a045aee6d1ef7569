import type { InvoiceTotal } from '../../api/invoiceTotals';
import { formatMoney } from '../../utils/money';

/** Returns the sum of each currency, such as "CHF 80.00 + EUR 354.00". */
export function formatTotal({ sums }: InvoiceTotal): string {
  return sums.map(sum => formatMoney(sum.amount, sum.currency)).join(' + ');
}
