import type { Invoice } from '../../../api/invoices';
import { formatMoney, toCents } from '../../../utils/money';

type Amount = Pick<Invoice, 'amount' | 'currency'>;

const CURRENCIES = ['CHF', 'EUR'] as const;

/** The caller passes amounts of one currency. */
export function sumCents(amounts: Amount[]): number {
  return amounts.reduce((sum, { amount }) => sum + toCents(amount ?? '0'), 0);
}

/** Returns the total of each currency that occurs in `amounts`, CHF first. */
export function formatCurrencyTotals(amounts: Amount[]): string[] {
  return CURRENCIES.flatMap(currency => {
    const cents = sumCents(amounts.filter(item => item.currency === currency));
    return cents > 0 ? [formatMoney((cents / 100).toFixed(2), currency)] : [];
  });
}
