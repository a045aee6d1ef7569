import { useCallback, useEffect, useRef, useState } from 'react';

import { useApi } from '../api/ApiContext';
import { hasErrorCode } from '../api/ApiError';
import { downloadApiFile } from '../api/downloads';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { createTemporaryPath } from '../services/filePaths';

interface SharedDownload {
  apiPath: string;
  fileName: string;
  mimeType: string;
}

/** Downloads a file of the active account into the share sheet. Unmounting cancels the download. */
export function useShareDownload() {
  const api = useApi();
  const { files, sharing } = useServices();
  const accountId = useActiveAccountId();
  const controllerRef = useRef<AbortController>(null);
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);

  const cancelDownload = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelDownload, [cancelDownload]);

  async function shareDownload({
    apiPath,
    fileName,
    mimeType,
  }: SharedDownload) {
    const destination = createTemporaryPath(fileName, accountId);
    controllerRef.current = new AbortController();
    setReceivedBytes(0);
    try {
      await downloadApiFile(api, files, {
        accountId,
        apiPath,
        destination,
        signal: controllerRef.current.signal,
        onProgress: setReceivedBytes,
      });
    } catch (error) {
      if (hasErrorCode(error, 'aborted')) {
        return;
      }
      throw error;
    } finally {
      setReceivedBytes(null);
    }
    await sharing.shareFile(destination, mimeType);
  }

  return {
    shareDownload,
    cancelDownload,
    receivedBytes,
    isPending: receivedBytes !== null,
  };
}
