import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../api/ApiError';
import { isRetryable } from '../api/retryableErrors';
import { useToast } from '../context/ToastContext';

/**
 * Holds the failure of a sheet's request as `error`, for its `SheetFooter`. A toast shows the
 * failure instead if it occurs after the sheet has closed, or if refreshed data unmounts the sheet.
 * The sheet passes `closeSheet` on in place of `onClose`.
 */
export function useSheetFailure(onClose: () => void) {
  const { showErrorToast } = useToast();
  const [error, setError] = useState<unknown>(null);
  const undismissedErrorRef = useRef<unknown>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (undismissedErrorRef.current) {
        showErrorToast(undismissedErrorRef.current);
      }
    };
  }, [showErrorToast]);

  /** `message` replaces the translated message of `failure`. */
  function reportFailure(failure: unknown, message?: string) {
    const displayedError = message ?? failure;
    if (!isMountedRef.current) {
      showErrorToast(displayedError);
      return;
    }
    // After a lost response, data that unmounts the sheet means that the request succeeded.
    const isOutcomeUnknown =
      failure instanceof ApiError && isRetryable(failure);
    undismissedErrorRef.current = isOutcomeUnknown ? null : displayedError;
    setError(displayedError);
  }

  function clearFailure() {
    undismissedErrorRef.current = null;
    setError(null);
  }

  function closeSheet() {
    clearFailure();
    onClose();
  }

  return { error, reportFailure, clearFailure, closeSheet };
}
