import { useMutation } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';

export function usePurgeDocument(documentId: string) {
  const api = useApi();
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
      invalidateAfterEvent(createDocumentEvent(documentId));
    },
  });
}
