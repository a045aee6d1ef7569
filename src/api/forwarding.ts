import { useMutation, useQuery } from '@tanstack/react-query';
import { v5 as deriveUuid } from 'uuid';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';
import { createAccountKey } from './queryKeys';
import type { Schemas } from './types';
import { useClientId } from './useClientId';

type Forwarding = Schemas['EmailForwarding'] | Schemas['MemberForwarding'];

/** Queries the addresses to which the user last forwarded documents, newest first. */
export function useRecentRecipients() {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'partners', 'recentRecipients'),
    queryFn: async ({ signal }) =>
      (await api.get('/recent-recipients', { accountId, signal })).items,
    // No event reports a new recipient.
    staleTime: 0,
  });
}

export function useForwardDocument(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const sendWithClientId = useClientId();
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const target = { accountId, path: { document_id: documentId } };

  function sendRequest(body: Forwarding) {
    return 'email' in body
      ? api.post('/documents/{document_id}/forward-by-email', {
          ...target,
          body,
        })
      : api.post('/documents/{document_id}/forward-to-member', {
          ...target,
          body,
        });
  }

  return useMutation({
    // A request with another recipient or message is not a retry, so it gets another id.
    mutationFn: (body: Forwarding) =>
      sendWithClientId(clientId =>
        sendRequest({
          ...body,
          clientId: deriveUuid(JSON.stringify(body), clientId),
        }),
      ),
    onSuccess: () => invalidateAfterEvent(createDocumentEvent(documentId)),
  });
}
