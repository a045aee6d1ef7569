import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import {
  notifyManager,
  onlineManager,
  timeoutManager,
} from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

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

/** These library components set state from their own timers, which no test can wrap in `act`. */
const SELF_UPDATING_COMPONENTS =
  /^(ForwardRef\(FlashList\)|ViewHolderCollection|BottomTabView)$/;

const logError = console.error;
console.error = (message, ...details) => {
  const isLibraryActWarning =
    String(message).includes('not wrapped in act') &&
    SELF_UPDATING_COMPONENTS.test(details[0]);
  if (!isLibraryActWarning) {
    logError(message, ...details);
  }
};

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// React Query notifies components from a timer, outside any `act` scope of the test.
notifyManager.setNotifyFunction(notify => act(notify));

// Cache expiry timers last for weeks and would keep the Jest process alive.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => onlineManager.setOnline(true));
