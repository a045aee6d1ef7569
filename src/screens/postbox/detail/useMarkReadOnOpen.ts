import { useEffect, useRef } from 'react';

import { useMarkDocumentRead } from '../../../api/documentMutations';
import type { DocumentSummary } from '../../../api/documents';

/** Marks `document` as read, at most once per visit, so that a failed request is not repeated. */
export function useMarkReadOnOpen(document: DocumentSummary): void {
  const { mutate: markRead } = useMarkDocumentRead(document.id);
  const hasAttempted = useRef(false);

  useEffect(() => {
    if (document.isUnread && !hasAttempted.current) {
      hasAttempted.current = true;
      markRead({
        body: null,
        previous: [document],
        expected: [{ ...document, isUnread: false }],
      });
    }
  }, [document, markRead]);
}
