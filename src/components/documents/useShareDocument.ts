import { isConnectionError } from '../../api/ApiError';
import { getDocumentFilePath, type DocumentDetail } from '../../api/documents';
import { getOfflinePdfPath } from '../../api/offlineDocuments';
import { useActiveAccountId } from '../../context/ActiveAccountIdContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useShareDownload } from '../../hooks/useShareDownload';
import { createTemporaryPath, getStem } from '../../services/filePaths';

/**
 * Downloads a file of `document` into the share sheet: the one that the server chooses for sharing,
 * or the original. Without a connection, it shares the page viewer's cached PDF.
 */
export function useShareDocument(document: DocumentDetail) {
  const { id, fileName, mimeType, sharedFile } = document;
  const { files, sharing } = useServices();
  const accountId = useActiveAccountId();
  const { showErrorToast } = useToast();
  const { shareDownload, isPending } = useShareDownload();

  async function shareCachedPdf(downloadError: unknown) {
    const cachedPath = getOfflinePdfPath(accountId, document);
    if (
      !isConnectionError(downloadError) ||
      !(await files.hasFile(cachedPath))
    ) {
      throw downloadError;
    }
    const sharedPath = createTemporaryPath(
      `${getStem(fileName)}.pdf`,
      accountId,
    );
    await files.copyFile(cachedPath, sharedPath);
    await sharing.shareFile(sharedPath, 'application/pdf');
  }

  function shareFile(file: Omit<DocumentDetail['sharedFile'], 'sizeBytes'>) {
    shareDownload({
      apiPath: getDocumentFilePath(id, file.isOriginal ? 'file' : 'pdf'),
      fileName: file.fileName,
      mimeType: file.mimeType,
    })
      .catch(shareCachedPdf)
      .catch(showErrorToast);
  }

  return {
    shareDocument: () => shareFile(sharedFile),
    shareOriginal: () => shareFile({ isOriginal: true, fileName, mimeType }),
    isPending,
  };
}
