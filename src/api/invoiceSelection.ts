import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import type { InvoiceStatus } from './invoices';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';

export type PaymentReview = Schemas['PaymentReview'];
export type PayableInvoice = Schemas['PayableInvoice'];

/** Reads the ids of a list's invoices, also of the pages that are not loaded. */
export function useSelectAllInvoices() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useMutation({
    mutationFn: (status: InvoiceStatus) =>
      api.get('/invoices/selection', { accountId, query: { status } }),
  });
}

/** While the review of changed `invoiceIds` loads, the previous one is the placeholder. */
export function usePaymentReview(invoiceIds: readonly string[]) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const isEnabled = invoiceIds.length > 0;
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'review', invoiceIds),
    queryFn: ({ signal }) =>
      api.post('/payments/review', {
        accountId,
        body: { invoiceIds: [...invoiceIds] },
        signal,
      }),
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
}

/** A `paidDate` of null reopens the invoices. */
export function useSetPaidDate(invoiceIds: string[]) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidate = useInvalidateAfterEvent();
  return useMutation({
    mutationFn: (paidDate: string | null) =>
      paidDate
        ? api.post('/invoices/mark-paid', {
            accountId,
            body: { invoiceIds, paidDate },
          })
        : api.post('/invoices/mark-unpaid', {
            accountId,
            body: { invoiceIds },
          }),
    onSettled: () => {
      invalidate('invoice_changed', 'document_changed');
    },
  });
}
