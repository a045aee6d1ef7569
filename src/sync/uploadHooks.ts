import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { useAccounts } from '../api/accounts';
import { useApi } from '../api/ApiContext';
import { invalidateAfterEvent } from '../api/invalidation';
import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useServices } from '../context/ServicesContext';
import { useUserId } from '../context/SessionContext';
import type { StoredFile } from '../services/types';
import { useAppDispatch, useAppSelector, useAppStore } from '../store/hooks';
import {
  addUploads,
  INITIAL_RETRY_STATE,
  removeUserUploads,
  retryUpload,
  selectUploads,
  selectUserUploads,
  type QueuedUpload,
} from '../store/uploadQueueSlice';
import {
  deleteUnreferencedFiles,
  deleteUploadFiles,
  storeUploadParts,
} from './uploadFiles';
import { startUploadProcessor } from './uploadProcessor';
import { hasQuotaForUpload, isRefusedByPlanLimit } from './uploadQuota';

export type UploadDraft = Pick<QueuedUpload, 'name' | 'content'> & {
  parts: StoredFile[];
};

/** Sends the signed-in user's queued uploads while the calling component is mounted. */
export function useUploadProcessor(): void {
  const api = useApi();
  const userId = useUserId();
  const store = useAppStore();
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: accounts } = useAccounts();

  useEffect(
    () =>
      startUploadProcessor({
        api,
        userId,
        store,
        services,
        onUploaded: ({ accountId }) =>
          invalidateAfterEvent(queryClient, accountId, 'document_changed'),
      }),
    [api, userId, store, services, queryClient],
  );

  // An upgrade or freed storage releases the uploads that a plan limit refused.
  useEffect(() => {
    selectUserUploads(store.getState(), userId)
      .filter(isRefusedByPlanLimit)
      .filter(upload =>
        accounts?.some(account => hasQuotaForUpload(account, upload)),
      )
      .forEach(({ clientId }) => store.dispatch(retryUpload(clientId)));
  }, [accounts, store, userId]);
}

/**
 * Returns a function that queues `drafts` for the active account. If it resolves,
 * all of them are on disk. If it rejects, none is.
 */
export function useEnqueueUploads(): (drafts: UploadDraft[]) => Promise<void> {
  const { files } = useServices();
  const userId = useUserId();
  const accountId = useActiveAccountId();
  const dispatch = useAppDispatch();

  return async drafts => {
    const uploads: QueuedUpload[] = [];
    try {
      for (const { name, content, parts } of drafts) {
        const sizeBytes = parts.reduce((sum, part) => sum + part.sizeBytes, 0);
        const upload = {
          clientId: createUuid(),
          userId,
          accountId,
          name,
          sizeBytes,
          content,
          ...INITIAL_RETRY_STATE,
        };
        uploads.push(upload);
        await storeUploadParts(
          files,
          upload,
          parts.map(({ path }) => path),
        );
      }
    } catch (error) {
      await Promise.all(
        uploads.map(upload => deleteUploadFiles(files, upload)),
      );
      throw error;
    }
    dispatch(addUploads(uploads));
  };
}

function useUserUploads(): QueuedUpload[] {
  const userId = useUserId();
  return useAppSelector(
    state => selectUserUploads(state, userId),
    shallowEqual,
  );
}

export function useUnsentUploadCount(): number {
  return useUserUploads().length;
}

/**
 * Returns the user's uploads for the active account, and those for accounts
 * that the user can no longer open, so that they can still be shared.
 */
export function useAccountUploads(): QueuedUpload[] {
  const activeAccountId = useActiveAccountId();
  const { data: accounts } = useAccounts();
  return useUserUploads().filter(
    ({ accountId }) =>
      accountId === activeAccountId ||
      accounts?.every(({ id }) => id !== accountId),
  );
}

/** Returns a function that deletes the signed-in user's uploads and their files. */
export function useDiscardUnsentUploads(): () => Promise<void> {
  const { files } = useServices();
  const userId = useUserId();
  const store = useAppStore();

  return () => {
    store.dispatch(removeUserUploads(userId));
    return deleteUnreferencedFiles(files, selectUploads(store.getState()));
  };
}
