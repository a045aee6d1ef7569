import {
  type QueryFilters,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { writeDocumentsToCache } from './documentCache';
import type { DocumentSummary } from './documents';
import {
  type AccountEventType,
  createDocumentEvent,
  useInvalidateAfterEvent,
} from './invalidation';
import { createDocumentMutationKey } from './pendingRequests';
import { createAccountKey } from './queryKeys';
import type { RequestBody } from './types';

export interface OptimisticUpdate<Body> {
  body: Body;
  /** The documents before the request, which are restored if it fails. */
  previous: DocumentSummary[];
  /** The documents as the request will leave them, which are shown at once. */
  expected: DocumentSummary[];
}

export type DocumentEdit = RequestBody<'patch', '/documents/{document_id}'>;

/** Invoice lists, tag counts and partner counts all leave out the documents in the trash. */
const TRASH_EVENT_TYPES: AccountEventType[] = [
  'invoice_changed',
  'tag_list_changed',
  'partner_list_changed',
];

/** `listOtherEventTypes` names what a request changes besides its documents. */
function useOptimisticMutation<Body, Result>(
  sendRequest: (body: Body, accountId: string) => Promise<Result>,
  listOtherEventTypes: (body: Body) => AccountEventType[] = () => [],
) {
  const queryClient = useQueryClient();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  /** Requests in flight would overwrite `documents`, so they start again after the mutation. */
  async function showDocuments(documents: DocumentSummary[]) {
    const filters: QueryFilters = {
      queryKey: createAccountKey(accountId, 'documents'),
      fetchStatus: 'fetching',
    };
    const cancelledQueries = queryClient.getQueryCache().findAll(filters);
    await queryClient.cancelQueries(filters);
    writeDocumentsToCache(queryClient, accountId, documents);
    queryClient.invalidateQueries({
      predicate: query => cancelledQueries.includes(query),
    });
  }

  return useMutation({
    mutationKey: createDocumentMutationKey(accountId),
    mutationFn: ({ body }: OptimisticUpdate<Body>) =>
      sendRequest(body, accountId),
    onMutate: ({ expected }) => showDocuments(expected),
    onError: (_error, { previous }) => showDocuments(previous),
    // Not awaited: the refresh itself waits until this mutation has ended.
    onSettled: (_result, _error, { body, expected }) => {
      invalidateAfterEvent(
        ...expected.map(document => createDocumentEvent(document.id)),
        ...listOtherEventTypes(body),
      );
    },
  });
}

/** Changes the status, tags and tax year of any number of documents. */
export function useChangeDocuments() {
  const api = useApi();
  return useOptimisticMutation(
    (body: RequestBody<'patch', '/documents'>, accountId) =>
      api.patch('/documents', { accountId, body }),
    ({ changes }) =>
      changes.some(
        change => change.addTagIds?.length || change.removeTagIds?.length,
      )
        ? ['tag_list_changed']
        : [],
  );
}

export function useTrashDocuments() {
  const api = useApi();
  return useOptimisticMutation(
    (body: RequestBody<'post', '/trash'>, accountId) =>
      api.post('/trash', { accountId, body }),
    () => TRASH_EVENT_TYPES,
  );
}

export function useRestoreDocuments() {
  const api = useApi();
  return useOptimisticMutation(
    (body: RequestBody<'post', '/trash/restore'>, accountId) =>
      api.post('/trash/restore', { accountId, body }),
    () => TRASH_EVENT_TYPES,
  );
}

export function useEditDocument(documentId: string) {
  const api = useApi();
  return useOptimisticMutation(
    (body: DocumentEdit, accountId) =>
      api.patch('/documents/{document_id}', {
        accountId,
        path: { document_id: documentId },
        body,
      }),
    body =>
      'senderPartnerId' in body || 'senderName' in body
        ? ['partner_list_changed']
        : [],
  );
}

export function useMarkDocumentRead(documentId: string) {
  const api = useApi();
  return useOptimisticMutation((_body: null, accountId) =>
    api.post('/documents/{document_id}/read', {
      accountId,
      path: { document_id: documentId },
    }),
  );
}

export function useAddComment(documentId: string) {
  const api = useApi();
  return useOptimisticMutation(
    (
      body: RequestBody<'post', '/documents/{document_id}/comments'>,
      accountId,
    ) =>
      api.post('/documents/{document_id}/comments', {
        accountId,
        path: { document_id: documentId },
        body,
      }),
  );
}
