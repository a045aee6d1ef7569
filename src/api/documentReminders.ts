import { useMutation } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';
import type { Schemas } from './types';

export type Reminder = Schemas['Reminder'];

/** Replaces the user's reminder on a document. Null removes it. */
export function useSetReminder(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const request = { accountId, path: { document_id: documentId } };

  return useMutation({
    mutationFn: (body: Schemas['NewReminder'] | null) =>
      body
        ? api.put('/documents/{document_id}/reminder', { ...request, body })
        : api.delete('/documents/{document_id}/reminder', request),
    onSuccess: () => invalidateAfterEvent(createDocumentEvent(documentId)),
  });
}
