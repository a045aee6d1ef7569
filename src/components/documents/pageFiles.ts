import { getDocumentFilePath, type DocumentDetail } from '../../api/documents';
import { useOfflineFile } from '../../hooks/useOfflineFile';

export function useViewerPdf(document: DocumentDetail) {
  return useOfflineFile(
    document.hasViewerPdf ? getDocumentFilePath(document.id, 'pdf') : null,
    'pdf',
    document.renditionVersion,
  );
}

export function usePageImage(document: DocumentDetail, pageNumber: number) {
  return useOfflineFile(
    document.hasViewerPdf
      ? `/documents/${document.id}/pages/${pageNumber}/image`
      : null,
    'jpg',
    document.renditionVersion,
  );
}
