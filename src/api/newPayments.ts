import { useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvoiceMutation } from './invoiceMutations';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

export type RecentInvoice = Schemas['RecentInvoice'];
export type TemplateValues = Schemas['InvoiceTemplate']['values'];

/** The invoice that a new payment copies, or the partner that it goes to. */
export interface TemplateSource {
  sourceInvoiceId?: string;
  partnerId?: string;
}

export function useRecentlyPaidInvoices() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'recentlyPaid'),
    queryFn: async ({ signal }) =>
      (await api.get('/invoices/recently-paid', { accountId, signal })).items,
  });
}

export function useInvoiceTemplate(source: TemplateSource) {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useQuery({
    queryKey: createAccountKey(accountId, 'invoices', 'template', source),
    queryFn: ({ signal }) =>
      api.get('/invoices/template', { accountId, query: source, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}

export function useCreateNewPayment() {
  const api = useApi();
  const sendWithClientId = useClientId();
  return useInvoiceMutation((body: Schemas['NewPayment'], accountId) =>
    sendWithClientId(clientId =>
      api.post('/invoices', { accountId, body: { ...body, clientId } }),
    ),
  );
}
