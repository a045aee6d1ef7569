import { useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/**
 * Wraps an `action` that uses the camera or the file system. `runAction` ignores calls while one
 * is pending. A failure is reported and shown as a toast with `errorMessage`.
 */
export function useDeviceAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<void>,
  errorMessage: string,
) {
  const { crashReporter } = useServices();
  const { showErrorToast } = useToast();
  // A second tap can arrive before the render that disables its button.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...actionArguments: Arguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      crashReporter.recordError(error);
      showErrorToast(errorMessage);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
