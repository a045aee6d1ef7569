import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { useAccounts } from '../api/accounts';
import { useActiveAccount } from '../api/ActiveAccountContext';
import {
  useActiveAccountId,
  useOptionalActiveAccountId,
} from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { useUserId } from '../context/SessionContext';
import type { NamedFile, StoredFile } from '../services/types';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import {
  addUploads,
  INITIAL_TRANSFER_STATE,
  removeEntry,
  selectEntries,
  selectUserScanDrafts,
  selectUserUploads,
  type QueuedUpload,
  type ScanDraft,
} from '../store/uploadQueueSlice';
import { deleteUploadFiles, storePickedFile } from './uploadFiles';
import { getStarterAllowance, type StarterAllowance } from './uploadQuota';

/**
 * Returns a function that queues `pickedFiles` for the active account. If it resolves,
 * all of them are on disk. If it rejects, none is.
 */
export function useEnqueueFiles() {
  const { files } = useServices();
  const userId = useUserId();
  const accountId = useActiveAccountId();
  const dispatch = useAppDispatch();

  return async (pickedFiles: (NamedFile & StoredFile)[]): Promise<void> => {
    const uploads: QueuedUpload[] = [];
    try {
      for (const { path, fileName, mimeType, sizeBytes } of pickedFiles) {
        const upload: QueuedUpload = {
          clientId: createUuid(),
          userId,
          accountId,
          name: fileName,
          sizeBytes,
          content: { source: 'upload', mimeType },
          ...INITIAL_TRANSFER_STATE,
        };
        uploads.push(upload);
        await storePickedFile(files, upload, path);
      }
    } catch (error) {
      await Promise.all(
        uploads.map(({ clientId }) => deleteUploadFiles(files, clientId)),
      );
      throw error;
    }
    dispatch(addUploads(uploads));
  };
}

export function useUserUploads(): QueuedUpload[] {
  const userId = useUserId();
  return useAppSelector(
    state => selectUserUploads(state, userId),
    shallowEqual,
  );
}

export function useUserScanDrafts(): ScanDraft[] {
  const userId = useUserId();
  return useAppSelector(
    state => selectUserScanDrafts(state, userId),
    shallowEqual,
  );
}

export function useUnsentUploadCount(): number {
  return useUserUploads().length + useUserScanDrafts().length;
}

/**
 * Returns the user's scan draft and uploads for the active account. `uploads` includes those for
 * accounts that the user can no longer open, so that they can still be shared.
 */
export function useUnsentDocuments() {
  const activeAccountId = useOptionalActiveAccountId();
  const { data: accounts } = useAccounts();
  const draft = useUserScanDrafts().find(
    ({ accountId }) => accountId === activeAccountId,
  );
  const uploads = useUserUploads().filter(
    ({ accountId }) =>
      accountId === activeAccountId ||
      accounts?.every(({ id }) => id !== accountId),
  );
  return { draft, uploads, isEmpty: !draft && uploads.length === 0 };
}

/** Returns the allowance of the active account, or null unless it is on the starter plan. */
export function useStarterAllowance(): StarterAllowance | null {
  return getStarterAllowance(useActiveAccount(), useUserUploads());
}

/** Returns a function that deletes the upload or scan draft `clientId` with its files. */
export function useDiscardEntry(): (clientId: string) => Promise<void> {
  const { files, crashReporter } = useServices();
  const dispatch = useAppDispatch();

  return clientId => {
    dispatch(removeEntry(clientId));
    return deleteUploadFiles(files, clientId).catch(crashReporter.recordError);
  };
}

/** Returns a function that deletes the signed-in user's uploads and scan drafts. */
export function useDiscardUnsentUploads(): () => Promise<void> {
  const userId = useUserId();
  const store = useAppStore();
  const discardEntry = useDiscardEntry();

  return async () => {
    await Promise.all(
      selectEntries(store.getState())
        .filter(entry => entry.userId === userId)
        .map(({ clientId }) => discardEntry(clientId)),
    );
  };
}
