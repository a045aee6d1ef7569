import '@shopify/flash-list/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import 'react-native-gesture-handler/jestSetup';

import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { recordConsoleError, takeConsoleErrors } from './consoleErrors';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// The package's CommonJS build fails under Jest, and its own mock renders closed sheets.
jest.mock('@gorhom/bottom-sheet', () =>
  jest.requireActual('@gorhom/bottom-sheet/src'),
);
jest.mock('socket.io-client', () => ({
  io: jest.requireActual('./mockSocket').createMockSocket,
}));

/** Development-only warnings: the sheet targets Reanimated 3, and scroll views have no native tag. */
const LIBRARY_WARNINGS =
  /Dependencies should only be used on the web|scrollable node handle|animatedRef is not initialized in useScrollOffset/i;

const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.test(String(message))) {
    logWarning(message, ...details);
  }
};

console.error = recordConsoleError;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Cache expiry timers last for weeks and would keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => onlineManager.setOnline(true));

afterEach(async () => {
  // The library's own cleanup first yields to timers, which would update the tree outside `act`.
  await cleanupAsync();
  const consoleErrors = [...new Set(takeConsoleErrors())];
  if (consoleErrors.length > 0) {
    throw new Error(`console.error was called:\n${consoleErrors.join('\n')}`);
  }
});
