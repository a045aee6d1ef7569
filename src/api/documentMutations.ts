import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { writeDocumentsToCache } from './documentCache';
import type { DocumentSummary } from './documents';
import { useInvalidateAfterEvent } from './invalidation';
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

function useOptimisticMutation<Body, Result>(
  sendRequest: (body: Body, accountId: string) => Promise<Result>,
) {
  const queryClient = useQueryClient();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const documentsKey = createAccountKey(accountId, 'documents');

  return useMutation({
    mutationKey: documentsKey,
    mutationFn: ({ body }: OptimisticUpdate<Body>) =>
      sendRequest(body, accountId),
    onMutate: async ({ expected }) => {
      await queryClient.cancelQueries({ queryKey: documentsKey });
      writeDocumentsToCache(queryClient, accountId, expected);
    },
    onError: (_error, { previous }) =>
      writeDocumentsToCache(queryClient, accountId, previous),
    onSettled: () => {
      // A refetch would overwrite the expected state of another mutation that is still in flight.
      if (queryClient.isMutating({ mutationKey: documentsKey }) === 1) {
        invalidateAfterEvent('document_changed');
      }
    },
  });
}

/** Changes the status and tags of any number of documents. */
export function useChangeDocuments() {
  const api = useApi();
  return useOptimisticMutation(
    (body: RequestBody<'patch', '/documents'>, accountId) =>
      api.patch('/documents', { accountId, body }),
  );
}

export function useTrashDocuments() {
  const api = useApi();
  return useOptimisticMutation(
    (body: RequestBody<'post', '/trash'>, accountId) =>
      api.post('/trash', { accountId, body }),
  );
}

export function useRestoreDocuments() {
  const api = useApi();
  return useOptimisticMutation(
    (body: RequestBody<'post', '/trash/restore'>, accountId) =>
      api.post('/trash/restore', { accountId, body }),
  );
}

export function useEditDocument(documentId: string) {
  const api = useApi();
  return useOptimisticMutation((body: DocumentEdit, accountId) =>
    api.patch('/documents/{document_id}', {
      accountId,
      path: { document_id: documentId },
      body,
    }),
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
