import type { FileStore, StoredFile } from '../services/types';
import type { AppStore } from '../store/store';
import {
  addUploads,
  selectEntries,
  type QueuedUpload,
} from '../store/uploadQueueSlice';
import { getDefaultScanName } from './scanDrafts';
import {
  deleteUploadFiles,
  listPartPaths,
  listStoredClientIds,
  readDescriptor,
  storeDescriptor,
  type UploadDescriptor,
} from './uploadFiles';

/** The upload awaits Retry, since its page order and whether the user had saved it are unknown. */
function createRecoveredUpload(
  clientId: string,
  { userId, accountId, name, mimeType }: UploadDescriptor,
  parts: StoredFile[],
): QueuedUpload {
  const pages = parts.map(({ path }) => ({ path, rotation: 0 }));
  return {
    clientId,
    userId,
    accountId,
    name: name || getDefaultScanName(),
    sizeBytes: parts.reduce((sum, part) => sum + part.sizeBytes, 0),
    content:
      mimeType === null
        ? { source: 'scan', pages, hasDefaultName: name === '' }
        : { source: 'upload', mimeType },
    mayHaveArrived: true,
    failureCount: 0,
    errorCode: 'recovered',
    nextAttemptAt: null,
  };
}

async function recoverUpload(
  files: FileStore,
  store: AppStore,
  clientId: string,
) {
  const descriptor = await readDescriptor(files, clientId);
  const entry = selectEntries(store.getState()).find(
    candidate => candidate.clientId === clientId,
  );
  if (entry) {
    // Release 1.0.0 wrote no descriptors.
    if (!descriptor) {
      await storeDescriptor(files, entry);
    }
    return;
  }

  const parts = await Promise.all(
    (await listPartPaths(files, clientId)).map(async path => ({
      path,
      sizeBytes: await files.getSizeBytes(path),
    })),
  );
  if (parts.length === 0) {
    await deleteUploadFiles(files, clientId);
  } else if (descriptor) {
    store.dispatch(
      addUploads([createRecoveredUpload(clientId, descriptor, parts)]),
    );
  }
}

/**
 * Queues the stored files that have no queue entry, as after unreadable state. Parts without a
 * descriptor have no known owner, so they are neither offered nor deleted.
 *
 * It must finish before uploads are sent, which deletes their files after their entries.
 */
export async function recoverUploads(files: FileStore, store: AppStore) {
  const clientIds = await listStoredClientIds(files);
  await Promise.all(
    clientIds.map(clientId => recoverUpload(files, store, clientId)),
  );
}
