import { HttpStatusCode } from 'axios';

import { ApiError } from '../api/ApiError';
import { isRetryable } from '../api/retryableErrors';
import type { QueuedUpload } from '../store/uploadQueueSlice';

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;
const MAX_SILENT_CONNECTION_FAILURES = 2;

/** 401 is transient here: the upload continues after the next sign-in. */
function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (isRetryable(error) ||
      error.status === HttpStatusCode.Unauthorized ||
      error.status === HttpStatusCode.RequestTimeout)
  );
}

/** Returns the delay before the next attempt, or null if repeating the request cannot help. */
export function getRetryDelayMs(
  error: unknown,
  previousFailureCount: number,
): number | null {
  return isTransientError(error)
    ? Math.min(INITIAL_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS)
    : null;
}

/** Returns whether the user is shown the failure. A lost connection counts once it persists. */
export function hasUploadFailed({
  errorCode,
  failureCount,
}: QueuedUpload): boolean {
  return errorCode === 'offline'
    ? failureCount > MAX_SILENT_CONNECTION_FAILURES
    : errorCode !== null;
}
