import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { postDocument } from '../api/uploads';
import type { DeviceServices, Unsubscribe } from '../services/types';
import type { AppStore } from '../store/store';
import {
  clearUploadProgress,
  setUploadProgress,
} from '../store/uploadProgressSlice';
import {
  recordTransferStart,
  recordUploadFailure,
  removeEntry,
  resetBackoff,
  selectUserUploads,
  type QueuedUpload,
} from '../store/uploadQueueSlice';
import { getRetryDelayMs } from './uploadBackoff';
import { deleteUploadFiles, prepareUploadFile } from './uploadFiles';
import { recoverUploads } from './uploadRecovery';

interface UploadProcessorOptions {
  /** Must carry the token of `userId`. */
  api: ApiClient;
  userId: string;
  store: AppStore;
  services: Pick<DeviceServices, 'files' | 'connectivity' | 'crashReporter'>;
  /** Awaited before `upload` leaves the queue, so that its document is listed before its row is removed. */
  onUploaded(upload: QueuedUpload, documentId: string): Promise<void>;
}

async function attemptUpload(
  {
    api,
    store,
    services: { files, crashReporter },
    onUploaded,
  }: UploadProcessorOptions,
  upload: QueuedUpload,
  signal: AbortSignal,
) {
  const { clientId } = upload;
  const onProgress = (percent: number) =>
    store.dispatch(setUploadProgress({ clientId, percent }));
  try {
    onProgress(0);
    const file = await prepareUploadFile(files, upload);
    store.dispatch(recordTransferStart(clientId));
    const document = await postDocument(api, files, {
      upload,
      file,
      signal,
      onProgress,
    });
    await onUploaded(upload, document.id);
    store.dispatch(removeEntry(clientId));
    await deleteUploadFiles(files, clientId);
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    if (!(error instanceof ApiError)) {
      crashReporter.recordError(error);
    }
    const delayMs = getRetryDelayMs(error, upload.failureCount);
    store.dispatch(
      recordUploadFailure({
        clientId,
        errorCode: error instanceof ApiError ? error.code : 'unexpected',
        mayHaveArrived: upload.mayHaveArrived || delayMs !== null,
        nextAttemptAt: delayMs === null ? null : Date.now() + delayMs,
      }),
    );
  }
}

/** Sends the queued uploads of `userId`, one at a time, until the returned function is called. */
export function startUploadProcessor(
  options: UploadProcessorOptions,
): Unsubscribe {
  const { store, userId, services } = options;
  let activeAttempt: { clientId: string; controller: AbortController } | null =
    null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRecovering = true;
  let isStopped = false;

  async function runAttempt(upload: QueuedUpload) {
    const controller = new AbortController();
    activeAttempt = { clientId: upload.clientId, controller };
    await attemptUpload(options, upload, controller.signal);
    if (!isStopped) {
      store.dispatch(clearUploadProgress());
      activeAttempt = null;
      processQueue();
    }
  }

  function processQueue() {
    clearTimeout(retryTimer);
    const uploads = selectUserUploads(store.getState(), userId);
    if (activeAttempt) {
      if (
        !uploads.some(({ clientId }) => clientId === activeAttempt?.clientId)
      ) {
        activeAttempt.controller.abort();
      }
      return;
    }
    if (isRecovering || isStopped || !onlineManager.isOnline()) {
      return;
    }
    const delaysMs = uploads.map(
      ({ nextAttemptAt }) => (nextAttemptAt ?? Infinity) - Date.now(),
    );
    const dueUpload = uploads.find((_, index) => delaysMs[index] <= 0);
    if (dueUpload) {
      runAttempt(dueUpload);
    } else if (delaysMs.some(Number.isFinite)) {
      retryTimer = setTimeout(processQueue, Math.min(...delaysMs));
    }
  }

  function resumeIfActive(isActive: boolean) {
    if (isActive) {
      store.dispatch(resetBackoff());
    }
  }

  const subscriptions = [
    store.subscribe(processQueue),
    // A failed upload itself makes the app go offline and back, so that keeps the backoff.
    onlineManager.subscribe(processQueue),
    services.connectivity.subscribe(resumeIfActive),
    focusManager.subscribe(resumeIfActive),
  ];
  store.dispatch(resetBackoff());
  recoverUploads(services.files, store)
    .catch(services.crashReporter.recordError)
    .then(() => {
      isRecovering = false;
      processQueue();
    });

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(retryTimer);
    activeAttempt?.controller.abort();
    store.dispatch(clearUploadProgress());
  };
}
