import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './client';

interface TransferControls {
  signal: AbortSignal;
  /** `extensionMs` is added to the timeout, for progress that the transfer cannot observe. */
  restartTimeout(extensionMs?: number): void;
}

/**
 * Runs `transfer`, which must call `restartTimeout` whenever it makes progress.
 *
 * Rejects with the code `timeout` after `REQUEST_TIMEOUT_MS` without progress,
 * and with the code `aborted` when `cancelSignal` aborts.
 */
export async function runWithStallTimeout<Result>(
  cancelSignal: AbortSignal,
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  if (cancelSignal.aborted) {
    throw new ApiError('aborted');
  }
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);

  function restartTimeout(extensionMs = 0) {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS + extensionMs);
  }

  cancelSignal.addEventListener('abort', abortTransfer);
  try {
    return await transfer({ signal: controller.signal, restartTimeout });
  } catch (error) {
    if (controller.signal.aborted) {
      throw new ApiError(cancelSignal.aborted ? 'aborted' : 'timeout');
    }
    throw error;
  } finally {
    clearTimeout(timer);
    cancelSignal.removeEventListener('abort', abortTransfer);
  }
}
