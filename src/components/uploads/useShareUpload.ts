import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { useDeviceAction } from '../../hooks/useDeviceAction';
import { createTemporaryPath } from '../../services/filePaths';
import type { QueuedUpload } from '../../store/uploadQueueSlice';
import { prepareUploadFile } from '../../sync/uploadFiles';

export function useShareUpload() {
  const { t } = useTranslation();
  const { files, sharing } = useServices();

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

  return shareUpload;
}
