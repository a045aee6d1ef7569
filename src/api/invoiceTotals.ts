import { useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createAccountKey } from './queryKeys';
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
