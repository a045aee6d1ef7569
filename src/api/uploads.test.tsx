import type { AxiosProgressEvent, AxiosRequestConfig } from 'axios';
import { Platform } from 'react-native';

import { createMemoryFileStore } from '../../test/createMemoryFileStore';
import { createDeferred } from '../../test/deferred';
import { createMockServer } from '../../test/mockServer';
import { createApiClient } from './client';
import { postDocument } from './uploads';

/** Starts an upload that the server never answers. */
async function startUpload(total: number) {
  const request = createDeferred<AxiosRequestConfig>();
  createMockServer().respond('post', '/documents', (_, config) => {
    request.resolve(config);
    return new Promise<never>(() => {});
  });
  const files = createMemoryFileStore();
  await files.writeBytes('uploads/scan', new Uint8Array());
  const onProgress = jest.fn();
  const onError = jest.fn();
  postDocument(
    createApiClient({ baseUrl: '', token: null, onError() {} }),
    files,
    {
      upload: {
        clientId: 'client-1',
        accountId: 'account-1',
        name: 'Scan',
        content: { source: 'scan' },
      },
      file: {
        path: 'uploads/scan',
        fileName: 'Scan.pdf',
        mimeType: 'application/pdf',
      },
      signal: new AbortController().signal,
      onProgress,
    },
  ).catch(error => onError(error.code));
  const { onUploadProgress } = await request.promise;

  /** Emits the event of React Native, as axios passes it on. */
  function emitProgress(sentBytes: number) {
    const loaded = Platform.OS === 'android' ? 2 * sentBytes : sentBytes;
    onUploadProgress?.({
      total,
      progress: Math.min(loaded, total) / total,
      event: { loaded, total },
    } as AxiosProgressEvent);
  }

  return { emitProgress, onProgress, onError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports 50% at half of the file', async () => {
  const { emitProgress, onProgress } = await startUpload(400_000);

  emitProgress(200_000);

  expect(onProgress).toHaveBeenCalledWith(50);
});

it('times out after 15 s if no byte is sent', async () => {
  const { onError } = await startUpload(400_000);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith('timeout');
});

it('waits while the socket buffer drains at 64 kbit/s', async () => {
  const { emitProgress, onError } = await startUpload(400_000);

  emitProgress(400_000);
  await jest.advanceTimersByTimeAsync(64_000);

  expect(onError).not.toHaveBeenCalled();
});

it('times out within 150 s when a large upload stalls', async () => {
  const { emitProgress, onError } = await startUpload(50_000_000);

  emitProgress(10_000_000);
  await jest.advanceTimersByTimeAsync(150_000);

  expect(onError).toHaveBeenCalledWith('timeout');
});
