import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { createTemporaryPath } from '../../services/filePaths';
import { useAppDispatch } from '../../store/hooks';
import { removeUpload, type QueuedUpload } from '../../store/uploadQueueSlice';
import { deleteUploadFiles, prepareUploadFile } from '../../sync/uploadFiles';

export function useUploadActions() {
  const { t } = useTranslation();
  const { files, sharing, crashReporter } = useServices();
  const dispatch = useAppDispatch();

  const { runAction: shareUpload } = useDeviceAction(
    async (upload: QueuedUpload) => {
      const { path, fileName, mimeType } = await prepareUploadFile(
        files,
        upload,
      );
      const sharedPath = createTemporaryPath(fileName);
      await files.copyFile(path, sharedPath);
      await sharing.shareFile(sharedPath, mimeType);
    },
    t('scan.queue.shareFailed'),
  );

  function discardUpload(upload: QueuedUpload) {
    dispatch(removeUpload(upload.clientId));
    deleteUploadFiles(files, upload).catch(crashReporter.recordError);
  }

  return { shareUpload, discardUpload };
}
