import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import { ApiError } from '../../api/ApiError';
import type { CrashReporter } from '../types';

// React Native declares this global as an empty object.
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
  }): void;
};

const STACK_FRAME = /^\s+at /;

/** Keeps the type and the stack frames of `error`. Its message can quote a title or a file name. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const redactedError = new Error(
    error instanceof ApiError ? error.message : error.name,
  );
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  redactedError.stack = [redactedError.message, ...frames].join('\n');
  return redactedError;
}

/** Reports to Crashlytics if the build contains a Firebase configuration, and drops errors otherwise. */
export function createCrashReporter(): CrashReporter {
  if (__DEV__) {
    return { recordError: error => console.error(error) };
  }
  if (getApps().length === 0) {
    return { recordError() {} };
  }
  // This installs Crashlytics as the global error handler.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  const reportError = (error: unknown) =>
    recordError(crashlytics, redactError(error));
  // Crashlytics tracks only the `promise` package, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, rejection) => reportError(rejection),
  });
  return { recordError: reportError };
}
