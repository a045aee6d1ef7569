import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { useApi } from './ApiContext';
import { createDocumentKey } from './documents';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';
import { deleteOfflineCopies } from './offlineDocuments';

/** Deletes the trashed `documentId` from the server and from this device's caches. */
export function usePurgeDocument(documentId: string) {
  const api = useApi();
  const { files, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: () =>
      api.delete('/trash/{document_id}', {
        accountId,
        path: { document_id: documentId },
      }),
    // Not awaited: the document's screen must close before its refetch answers 404.
    onSuccess: () => {
      queryClient.removeQueries({
        queryKey: createDocumentKey(accountId, documentId),
      });
      deleteOfflineCopies(files, accountId, documentId).catch(
        crashReporter.recordError,
      );
      invalidateAfterEvent(createDocumentEvent(documentId), 'invoice_changed');
    },
  });
}
