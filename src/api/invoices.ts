import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { flattenPages } from './documents';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';

export type Invoice = Schemas['Invoice'];
export type InvoiceStatus = Invoice['status'];
export type InvoiceDetail = Schemas['InvoiceDetail'];
export type FieldOrigin = Schemas['FieldOrigin'];
export type InvoiceSummary = Schemas['InvoiceSummary'];
export type InvoiceWarning = Schemas['InvoiceWarning'];

export function createInvoiceDetailKey(accountId: string, invoiceId: string) {
  return createAccountKey(accountId, 'invoices', 'detail', invoiceId);
}

export function useInvoices(
  status: InvoiceStatus,
  { year, enabled }: { year?: number; enabled?: boolean } = {},
) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useInfiniteQuery({
    queryKey: createAccountKey(
      accountId,
      'invoices',
      'list',
      status,
      ...(year ? [year] : []),
    ),
    enabled,
    queryFn: ({ pageParam, signal }) =>
      api.get('/invoices', {
        accountId,
        query: { status, year, cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

export function useInvoiceSummary() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'summary'),
    queryFn: ({ signal }) =>
      api.get('/invoices/summary', { accountId, signal }),
  });
}

export function useOverdueCount(): number {
  return useInvoiceSummary().data?.overdueCount ?? 0;
}

export function useInvoiceDetail(invoiceId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createInvoiceDetailKey(accountId, invoiceId),
    queryFn: ({ signal }) =>
      api.get('/invoices/{invoice_id}', {
        accountId,
        path: { invoice_id: invoiceId },
        signal,
      }),
    staleTime: 0,
  });
}

export function useDocumentInvoices(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'document', documentId),
    queryFn: ({ signal }) =>
      api.get('/documents/{document_id}/invoices', {
        accountId,
        path: { document_id: documentId },
        signal,
      }),
  });
}
