import type { InvoiceTotal } from '../../src/api/invoiceTotals';
import type { Repeat } from '../../src/api/repeats';
import type { Schemas } from '../../src/api/types';

export function buildRepeat(overrides: Partial<Repeat> = {}): Repeat {
  return {
    id: 'repeat-1',
    creditorName: 'Immobiliare Ceresiana SA',
    iban: 'CH9300762011623852957',
    reference: null,
    message: null,
    amount: '1670.00',
    currency: 'CHF',
    interval: 'monthly',
    dayOfMonth: 1,
    nextDueDate: '2099-02-01',
    endDate: null,
    ...overrides,
  };
}

export function buildTotal(
  invoiceCount = 0,
  amounts: { CHF?: string; EUR?: string } = {},
): InvoiceTotal {
  const sums = (['CHF', 'EUR'] as const).flatMap(currency => {
    const amount = amounts[currency];
    return amount ? [{ currency, amount }] : [];
  });
  return { invoiceCount, sums };
}

export function buildMatchTotals(
  overrides: Partial<Schemas['MatchTotals']> = {},
): Schemas['MatchTotals'] {
  return {
    paid: buildTotal(),
    paidYears: [],
    scheduled: buildTotal(),
    unpaid: buildTotal(),
    receipts: buildTotal(),
    uncountedSlipCount: 0,
    documentlessCount: 0,
    ...overrides,
  };
}
