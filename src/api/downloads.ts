import { v4 as createUuid } from 'uuid';

import type { DownloadRequest, FilePath, FileStore } from '../services/types';
import { ApiError, convertErrorResponse, UnsentRequestError } from './ApiError';
import type { ApiClient } from './client';
import { isApiResponse } from './responseMarker';
import { runWithStallTimeout } from './stallTimeout';

interface ApiDownload extends Pick<DownloadRequest, 'destination' | 'signal'> {
  accountId: string;
  apiPath: string;
  onProgress?: DownloadRequest['onProgress'];
}

async function readErrorResponse(
  files: FileStore,
  status: number,
  bodyPath: FilePath,
): Promise<ApiError> {
  // The error page of a proxy is not JSON.
  const body: unknown = await files
    .readText(bodyPath)
    .then(JSON.parse)
    .catch(() => null);
  return convertErrorResponse(status, body);
}

/**
 * Downloads `apiPath` and resolves to its size in bytes. `destination` is written only after a
 * complete, successful response. Rejects with an `ApiError`.
 */
export async function downloadApiFile(
  api: ApiClient,
  files: FileStore,
  { accountId, apiPath, destination, signal, onProgress }: ApiDownload,
): Promise<number> {
  if (!(await api.confirmNetwork())) {
    throw new UnsentRequestError();
  }
  const partialPath: FilePath = `temporary/${createUuid()}`;
  try {
    const { status, headers } = await runWithStallTimeout(signal, transfer =>
      files
        .downloadFile({
          ...api.createRequestTarget(apiPath, accountId),
          destination: partialPath,
          signal: transfer.signal,
          onProgress(receivedBytes) {
            transfer.restartTimeout();
            onProgress?.(receivedBytes);
          },
        })
        .catch(() => Promise.reject(new ApiError('offline'))),
    );
    if (headers && !isApiResponse('get', headers)) {
      throw new ApiError('offline');
    }
    if (status !== 200) {
      throw await readErrorResponse(files, status, partialPath);
    }
  } catch (error) {
    if (error instanceof ApiError) {
      api.reportError(error);
    }
    await files.deletePath(partialPath);
    throw error;
  }
  await files.moveFile(partialPath, destination);
  return files.getSizeBytes(destination);
}
