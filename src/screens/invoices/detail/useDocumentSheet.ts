import { useState } from 'react';

import { useDocumentLoader, type DocumentDetail } from '../../../api/documents';
import { useToast } from '../../../context/ToastContext';

/** Opens a sheet that needs an invoice's document. `document` is set while the sheet is open. */
export function useDocumentSheet() {
  const { showErrorToast } = useToast();
  const loader = useDocumentLoader();
  const [document, setDocument] = useState<DocumentDetail | null>(null);

  return {
    document,
    isLoading: loader.isPending,
    open: (documentId: string) => {
      loader.mutateAsync(documentId).then(setDocument, showErrorToast);
    },
    close: () => setDocument(null),
  };
}
