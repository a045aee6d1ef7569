import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import { ApiError } from '../../api/ApiError';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{}]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const enablePromiseRejectionTracker = jest.fn();

function getReportedError() {
  const { message, stack } = jest.mocked(recordError).mock.calls[0][1];
  return { message, stack };
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(globalThis, {
    __DEV__: false,
    HermesInternal: { enablePromiseRejectionTracker },
  });
});

it('reports only the type and the stack frames of an error', () => {
  const error = new TypeError('Cannot render "Therapy\n  at Dr. Meier"');
  error.stack = `TypeError: ${error.message}\n    at DocumentRow (index.bundle:1:42)`;

  createCrashReporter().recordError(error);

  expect(getReportedError()).toEqual({
    message: 'TypeError',
    stack: 'TypeError\n    at DocumentRow (index.bundle:1:42)',
  });
});

it('reports only the type of a thrown value that is no error', () => {
  createCrashReporter().recordError('CH44 3199 9123 0008 8901 2');

  expect(getReportedError().message).toBe('Thrown value of type string');
});

it('reports the code and status of an API error', () => {
  createCrashReporter().recordError(new ApiError('unexpected', 500));

  expect(getReportedError().message).toBe(
    'API request failed: code=unexpected, status=500',
  );
});

it('redacts an uncaught error before Crashlytics receives it', () => {
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new RangeError('Salary statement.pdf'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'RangeError' }),
    true,
  );
});

it('reports an unhandled rejection without its message', () => {
  createCrashReporter();
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.calls[0];

  onUnhandled(0, new SyntaxError('Salary statement.pdf'));

  expect(getReportedError().message).toBe('SyntaxError');
});

it('does not call Crashlytics without a Firebase configuration', () => {
  jest.mocked(getApps).mockReturnValueOnce([]);

  createCrashReporter().recordError(new Error('Failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});
