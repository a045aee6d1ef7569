import type { AxiosProgressEvent } from 'axios';
import { Platform } from 'react-native';

import type { FileStore, NamedFile } from '../services/types';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { runWithStallTimeout } from './stallTimeout';

const SOCKET_BUFFER_BYTES = 1024 * 1024;

/** 64 kbit/s, the speed of a throttled mobile plan. */
const MIN_BYTES_PER_MS = 8;

interface UploadRequest {
  upload: {
    clientId: string;
    accountId: string;
    name: string;
    content: { source: 'scan' | 'upload'; hasDefaultName?: boolean };
  };
  file: NamedFile;
  signal: AbortSignal;
  onProgress(percent: number): void;
}

/**
 * A byte counts as sent once it is in the socket buffer, which then drains without an event. Any
 * event can be followed by such a gap: a full buffer accepts more only after a large part of it has
 * drained, and Android emits no event for the last bytes.
 */
function getDrainTimeMs({ total = 0 }: AxiosProgressEvent): number {
  return Math.min(total, SOCKET_BUFFER_BYTES) / MIN_BYTES_PER_MS;
}

function getSentFraction({
  progress = 0,
  total,
  event,
}: AxiosProgressEvent): number {
  // React Native's ProgressRequestBody counts each byte twice, and axios caps `progress` at 1.
  return Platform.OS === 'android' && total
    ? event.loaded / (2 * total)
    : progress;
}

/**
 * Sends `file` to the account that `upload` was saved in, whichever account is active.
 * Resolves only if the response names `upload.clientId`.
 */
export async function postDocument(
  api: ApiClient,
  files: FileStore,
  { upload, file, signal, onProgress }: UploadRequest,
) {
  const form = new FormData();
  form.append('clientId', upload.clientId);
  form.append('source', upload.content.source);
  // React Native percent-encodes the name of a file part.
  form.append('fileName', file.fileName);
  // Without a title, the server reads one from the scan.
  if (upload.content.source === 'scan' && !upload.content.hasDefaultName) {
    form.append('title', upload.name);
  }
  files.appendToForm(form, 'file', file);

  const document = await runWithStallTimeout(signal, transfer =>
    api.post('/documents', {
      accountId: upload.accountId,
      body: form,
      signal: transfer.signal,
      // On Android, `timeout` limits the duration of the whole transfer.
      timeout: 0,
      onUploadProgress(progressEvent) {
        transfer.restartTimeout(getDrainTimeMs(progressEvent));
        onProgress(Math.floor(getSentFraction(progressEvent) * 100));
      },
    }),
  );
  if (document?.clientId !== upload.clientId) {
    throw new ApiError('offline');
  }
  return document;
}
