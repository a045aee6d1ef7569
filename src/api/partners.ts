import { useMutation, useQuery } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { RequestBody, ResponseBody } from './types';
import { useChangeCollector } from './useChangeCollector';
import { useClientId } from './useClientId';

export type Partner = ResponseBody<'get', '/partners/{partner_id}'>;
export type PartnerInput = RequestBody<'post', '/partners'>;
export type Sender = ResponseBody<'get', '/senders'>['items'][number];

export function usePartners() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'partners', 'list'),
    queryFn: async ({ signal }) =>
      (await api.get('/partners', { accountId, signal })).items,
  });
}

/** Starts from the partner's row in the cached list, so that it also opens offline. */
export function usePartner(partnerId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const partnersQuery = usePartners();

  return useQuery({
    queryKey: createAccountKey(accountId, 'partners', 'detail', partnerId),
    queryFn: ({ signal }) =>
      api.get('/partners/{partner_id}', {
        accountId,
        path: { partner_id: partnerId },
        signal,
      }),
    initialData: () =>
      partnersQuery.data?.find(partner => partner.id === partnerId),
    // The list may be waiting for a refetch, so its row counts as stale.
    initialDataUpdatedAt: 0,
  });
}

/** Queries the senders that are not linked to a partner. */
export function useSenders() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'partners', 'senders'),
    queryFn: async ({ signal }) =>
      (await api.get('/senders', { accountId, signal })).items,
  });
}

/** Queries what `documentId` states about its sender, as the values of a new partner. */
export function usePartnerSuggestion(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'partners', 'suggestion', documentId),
    queryFn: ({ signal }) =>
      api.get('/documents/{document_id}/partner-suggestion', {
        accountId,
        path: { document_id: documentId },
        signal,
      }),
    gcTime: 0,
    meta: { persist: false },
  });
}

/** Creates a partner, or sends the values that the user changed if `savedPartner` has an `id`. */
export function useSavePartner(savedPartner: Partial<Partner>) {
  const api = useApi();
  const sendWithClientId = useClientId();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const collectChanges = useChangeCollector<PartnerInput>(savedPartner);

  return useMutation({
    mutationFn: (values: PartnerInput) =>
      savedPartner.id
        ? api.patch('/partners/{partner_id}', {
            accountId,
            path: { partner_id: savedPartner.id },
            body: collectChanges(values),
          })
        : sendWithClientId(clientId =>
            api.post('/partners', { accountId, body: { ...values, clientId } }),
          ),
    onSuccess: () => invalidateAfterEvent('partner_changed'),
  });
}

export function useMergePartners(targetId: string, sourcePartnerId: string) {
  const api = useApi();
  const sendWithClientId = useClientId();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: () =>
      sendWithClientId(clientId =>
        api.post('/partners/{partner_id}/merge', {
          accountId,
          path: { partner_id: targetId },
          body: { sourcePartnerId, clientId },
        }),
      ),
    onSuccess: () => invalidateAfterEvent('partner_changed'),
  });
}

export function useDeletePartner(partnerId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: () =>
      api.delete('/partners/{partner_id}', {
        accountId,
        path: { partner_id: partnerId },
      }),
    // Not awaited: the partner's screen must close before its refetch answers 404.
    onSuccess: () => {
      invalidateAfterEvent('partner_changed');
    },
  });
}
