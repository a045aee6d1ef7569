import { useMutation, useQuery } from '@tanstack/react-query';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useCacheAccount } from './accounts';
import { useApi } from './ApiContext';
import { useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';

/** The server replaces only `previousPostboxEmail`, so a retry returns the first result. */
export function useReplacePostboxAddress(previousPostboxEmail: string) {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useMutation({
    mutationFn: () =>
      api.post('/account/postbox-address', {
        accountId,
        body: { previousPostboxEmail },
      }),
    onSuccess: useCacheAccount(),
  });
}

export function useBlockedSenders() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'blockedSenders'),
    queryFn: async ({ signal }) =>
      (await api.get('/blocked-senders', { accountId, signal })).items,
  });
}

export function useBlockSender() {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: (address: string) =>
      api.post('/blocked-senders', { accountId, body: { address } }),
    onSuccess: () => invalidateAfterEvent('blocked_sender_changed'),
  });
}

export function useBlockDocumentSender(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: () =>
      api.post('/documents/{document_id}/block-sender', {
        accountId,
        path: { document_id: documentId },
      }),
    onSuccess: () => invalidateAfterEvent('blocked_sender_changed'),
  });
}

export function useUnblockSender(address: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: () =>
      api.post('/blocked-senders/unblock', { accountId, body: { address } }),
    onSuccess: () => invalidateAfterEvent('blocked_sender_changed'),
  });
}
