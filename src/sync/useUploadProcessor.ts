import { useEffect } from 'react';

import { useAccounts, type Account } from '../api/accounts';
import { useApi } from '../api/ApiContext';
import { createDocumentEvent, useInvalidator } from '../api/invalidation';
import { useServices } from '../context/ServicesContext';
import { useUserId } from '../context/SessionContext';
import { useAppStore } from '../store/hooks';
import type { AppStore } from '../store/store';
import {
  addUploads,
  retryUpload,
  selectUserScanDrafts,
  selectUserUploads,
} from '../store/uploadQueueSlice';
import { convertDraftToUpload } from './scanDrafts';
import { startUploadProcessor } from './uploadProcessor';
import { hasQuotaForUpload, isRefusedByPlanLimit } from './uploadQuota';

/** An upgrade or freed storage releases the uploads that a plan limit refused. */
function retryUploadsWithQuota(
  store: AppStore,
  userId: string,
  accounts: Account[],
) {
  selectUserUploads(store.getState(), userId)
    .filter(isRefusedByPlanLimit)
    .filter(upload =>
      accounts.some(account => hasQuotaForUpload(account, upload)),
    )
    .forEach(({ clientId }) => store.dispatch(retryUpload(clientId)));
}

/** A draft cannot be continued without its account. As a failed upload it can still be shared. */
function convertDraftsWithoutAccount(
  store: AppStore,
  userId: string,
  accounts: Account[],
) {
  for (const draft of selectUserScanDrafts(store.getState(), userId)) {
    if (accounts.every(({ id }) => id !== draft.accountId)) {
      const upload = convertDraftToUpload(draft);
      store.dispatch(
        addUploads([
          { ...upload, errorCode: 'account_not_found', nextAttemptAt: null },
        ]),
      );
    }
  }
}

/** Sends the signed-in user's queued uploads while the calling component is mounted. */
export function useUploadProcessor(): void {
  const api = useApi();
  const userId = useUserId();
  const store = useAppStore();
  const services = useServices();
  const invalidate = useInvalidator();
  const { data: accounts } = useAccounts();

  useEffect(
    () =>
      startUploadProcessor({
        api,
        userId,
        store,
        services,
        onUploaded: ({ accountId }, documentId) =>
          invalidate(accountId, [
            createDocumentEvent(documentId),
            { type: 'account_changed' },
          ]),
      }),
    [api, userId, store, services, invalidate],
  );

  useEffect(() => {
    if (accounts) {
      retryUploadsWithQuota(store, userId, accounts);
      convertDraftsWithoutAccount(store, userId, accounts);
    }
  }, [accounts, store, userId]);
}
