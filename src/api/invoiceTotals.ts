import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { flattenPages } from './documents';
import { createAccountKey } from './queryKeys';
import type { SearchCriteria } from './search';
import type { Schemas } from './types';

export type InvoiceTotal = Schemas['InvoiceTotal'];
export type PaidYear = Schemas['PaidYear'];

export function useInvoiceTotals({ enabled }: { enabled: boolean }) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'totals'),
    queryFn: ({ signal }) => api.get('/invoices/totals', { accountId, signal }),
    enabled,
  });
}

export function useMatchTotals(criteria: SearchCriteria) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoiceMatches', 'totals', criteria),
    queryFn: ({ signal }) =>
      api.post('/search/invoice-totals', { accountId, body: criteria, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useDocumentlessInvoices(criteria: SearchCriteria) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useInfiniteQuery({
    queryKey: createAccountKey(accountId, 'invoiceMatches', 'list', criteria),
    queryFn: ({ pageParam, signal }) =>
      api.post('/search/documentless-invoices', {
        accountId,
        body: { ...criteria, cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    gcTime: 0,
    meta: { persist: false },
  });
}
