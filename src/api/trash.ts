import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { useApi } from './ApiContext';
import { createDocumentKey } from './documents';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';
import { deleteOfflineCopies } from './offlineDocuments';

/** Deletes the trashed `documentIds` from the server and from this device's caches. */
export function usePurgeDocuments(documentIds: string[]) {
  const api = useApi();
  const { files, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  async function purgeDocument(documentId: string) {
    await api.delete('/trash/{document_id}', {
      accountId,
      path: { document_id: documentId },
    });
    deleteOfflineCopies(files, accountId, documentId).catch(
      crashReporter.recordError,
    );
  }

  return useMutation({
    // A retry repeats every request, since one for a purged document also succeeds.
    mutationFn: async () => {
      for (const documentId of documentIds) {
        await purgeDocument(documentId);
      }
    },
    // Not awaited: the document's screen must close before its refetch answers 404.
    onSuccess: () => {
      for (const documentId of documentIds) {
        queryClient.removeQueries({
          queryKey: createDocumentKey(accountId, documentId),
        });
      }
      invalidateAfterEvent(
        ...documentIds.map(createDocumentEvent),
        'invoice_changed',
      );
    },
  });
}
