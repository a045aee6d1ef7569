import { isConnectionError } from '../../api/ApiError';
import { getDocumentFilePath, type DocumentDetail } from '../../api/documents';
import { getOfflinePdfPath } from '../../api/offlineDocuments';
import { useActiveAccountId } from '../../context/ActiveAccountIdContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useShareDownload } from '../../hooks/useShareDownload';
import { createTemporaryPath, getStem } from '../../services/filePaths';

/**
 * Downloads the original file of `document` into the share sheet. Without a connection, it shares
 * the page viewer's cached PDF.
 */
export function useShareOriginal({ id, fileName, mimeType }: DocumentDetail) {
  const { files, sharing } = useServices();
  const accountId = useActiveAccountId();
  const { showErrorToast } = useToast();
  const { shareDownload, isPending } = useShareDownload();

  async function shareCachedPdf(downloadError: unknown) {
    const cachedPath = getOfflinePdfPath(accountId, id);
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

  function shareOriginal() {
    shareDownload({
      apiPath: getDocumentFilePath(id, 'file'),
      fileName,
      mimeType,
    })
      .catch(shareCachedPdf)
      .catch(showErrorToast);
  }

  return { shareOriginal, isPending };
}
