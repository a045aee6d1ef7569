import { useMutation } from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { createDocumentEvent, useInvalidateAfterEvent } from './invalidation';
import type { Schemas } from './types';

export function getPageThumbnailPath(
  documentId: string,
  pageNumber: number,
): string {
  return `/documents/${documentId}/pages/${pageNumber}/thumbnail`;
}

export function useEditPages(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: (body: Schemas['PageEdit']) =>
      api.post('/documents/{document_id}/page-edits', {
        accountId,
        path: { document_id: documentId },
        body,
      }),
    // Not awaited: the editor closes before it would show the new pages.
    onSuccess: () => {
      invalidateAfterEvent(
        'document_changed',
        'tag_list_changed',
        'partner_list_changed',
      );
    },
    onError: () => {
      invalidateAfterEvent(createDocumentEvent(documentId));
    },
  });
}

export function useUnlockDocument(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return useMutation({
    mutationFn: (body: Schemas['DocumentPassword']) =>
      api.post('/documents/{document_id}/unlock', {
        accountId,
        path: { document_id: documentId },
        body,
      }),
    onSuccess: () => invalidateAfterEvent(createDocumentEvent(documentId)),
  });
}
