import { ApiError } from '../api/ApiError';

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 300_000;

/** 401 is transient here: the upload continues after the next sign-in. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null ||
      error.status >= 500 ||
      TRANSIENT_CLIENT_STATUSES.includes(error.status))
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
