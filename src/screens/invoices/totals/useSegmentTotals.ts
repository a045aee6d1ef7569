import { useState } from 'react';

import type { InvoiceStatus } from '../../../api/invoices';
import { useInvoiceTotals } from '../../../api/invoiceTotals';

export type SegmentTotals = ReturnType<typeof useSegmentTotals>;

/** Loads the totals of the Scheduled and Paid segments, and holds the selected year. */
export function useSegmentTotals(status: InvoiceStatus) {
  const hasTotals = status === 'scheduled' || status === 'paid';
  const query = useInvoiceTotals({ enabled: hasTotals });
  const [selectedYear, selectYear] = useState<number | null>(null);
  const paidYears = status === 'paid' ? (query.data?.paidYears ?? []) : [];
  const paidYear =
    paidYears.find(({ year }) => year === selectedYear) ?? paidYears.at(0);

  return {
    scheduled: status === 'scheduled' ? query.data?.scheduled : undefined,
    paidYear,
    years: paidYears.map(({ year }) => year),
    selectYear,
    // The Paid list waits for its year. If the totals fail to load, it shows all years.
    listOptions: {
      year: paidYear?.year,
      enabled: status !== 'paid' || query.isFetched || query.isSuccess,
    },
    error: hasTotals ? query.error : null,
    refetch: async () => hasTotals && query.refetch(),
  };
}
