import { getDocumentFilePath, type DocumentDetail } from '../../api/documents';
import { useToast } from '../../context/ToastContext';
import { useShareDownload } from '../../hooks/useShareDownload';

/** Downloads the original file of `document` into the share sheet. */
export function useShareOriginal({ id, fileName, mimeType }: DocumentDetail) {
  const { showErrorToast } = useToast();
  const { shareDownload, isPending } = useShareDownload();

  function shareOriginal() {
    shareDownload({
      apiPath: getDocumentFilePath(id, 'file'),
      fileName,
      mimeType,
    }).catch(showErrorToast);
  }

  return { shareOriginal, isPending };
}
