import { useTranslation } from 'react-i18next';

import { hasUploadFailed } from '../../sync/uploadBackoff';
import { useUserScanDrafts, useUserUploads } from '../../sync/uploadHooks';

interface UnsentStatus {
  count: number;
  hasFailure: boolean;
  text: string;
}

/**
 * Returns a function that summarises the user's uploads and scan drafts in `accountIds`, or
 * returns undefined if there are none. Failed uploads take precedence.
 */
export function useUnsentStatus() {
  const { t } = useTranslation();
  const uploads = useUserUploads();
  const drafts = useUserScanDrafts();

  return (accountIds: string[]): UnsentStatus | undefined => {
    const countEntries = (entries: { accountId: string }[]) =>
      entries.filter(({ accountId }) => accountIds.includes(accountId)).length;
    const failedCount = countEntries(uploads.filter(hasUploadFailed));
    const count = failedCount || countEntries([...uploads, ...drafts]);
    const hasFailure = failedCount > 0;
    const text = hasFailure
      ? t('scan.queue.failedCount', { count })
      : t('scan.queue.unsentCount', { count });
    return count > 0 ? { count, hasFailure, text } : undefined;
  };
}
