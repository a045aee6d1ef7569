import type { Account } from '../api/accounts';
import type { QueuedUpload } from '../store/uploadQueueSlice';

export interface StarterAllowance {
  totalCount: number;
  /** Includes `queuedCount`. */
  usedCount: number;
  /** The scheduled uploads on this phone that fit into the allowance. */
  queuedCount: number;
  remainingCount: number;
}

/** Returns what `uploads` will leave of the allowance, or null if `account` shows the user none. */
export function getStarterAllowance(
  account: Account,
  uploads: QueuedUpload[],
): StarterAllowance | null {
  if (account.plan !== 'starter' || account.starterUploadsUsed === null) {
    return null;
  }
  const totalCount = account.starterUploadLimit;
  const scheduledUploads = uploads.filter(
    ({ accountId, nextAttemptAt }) =>
      accountId === account.id && nextAttemptAt !== null,
  );
  const queuedCount = Math.min(
    scheduledUploads.length,
    totalCount - account.starterUploadsUsed,
  );
  const usedCount = account.starterUploadsUsed + queuedCount;
  return {
    totalCount,
    usedCount,
    queuedCount,
    remainingCount: totalCount - usedCount,
  };
}

/** A usage that is hidden from the user counts as 0, which leaves the decision to the server. */
export function hasQuotaForUpload(
  account: Account,
  upload: QueuedUpload,
): boolean {
  return (
    account.id === upload.accountId &&
    getStarterAllowance(account, [])?.remainingCount !== 0 &&
    (account.storageUsedBytes ?? 0) + upload.sizeBytes <=
      account.storageLimitBytes
  );
}

export function isRefusedByPlanLimit({ errorCode }: QueuedUpload): boolean {
  return (
    errorCode === 'starter_allowance_used' ||
    errorCode === 'storage_limit_reached'
  );
}
