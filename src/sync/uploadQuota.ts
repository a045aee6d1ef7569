import type { Account } from '../api/accounts';
import type { QueuedUpload } from '../store/uploadQueueSlice';

export function isStarterAllowanceUsed(account: Account): boolean {
  return (
    account.plan === 'starter' &&
    account.starterUploadsUsed >= account.starterUploadLimit
  );
}

export function hasQuotaForUpload(
  account: Account,
  upload: QueuedUpload,
): boolean {
  return (
    account.id === upload.accountId &&
    !isStarterAllowanceUsed(account) &&
    account.storageUsedBytes + upload.sizeBytes <= account.storageLimitBytes
  );
}

export function isRefusedByPlanLimit({ errorCode }: QueuedUpload): boolean {
  return (
    errorCode === 'starter_allowance_used' ||
    errorCode === 'storage_limit_reached'
  );
}
