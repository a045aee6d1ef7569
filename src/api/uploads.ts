import type { FileStore, NamedFile } from '../services/types';
import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import { runWithStallTimeout } from './stallTimeout';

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
      onUploadProgress({ progress = 0 }) {
        transfer.restartTimeout();
        onProgress(Math.floor(progress * 100));
      },
    }),
  );
  if (document?.clientId !== upload.clientId) {
    throw new ApiError('offline');
  }
  return document;
}
