import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { AuthenticateUser } from '../context/AppLockContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useAppSelector } from '../store/hooks';

interface ClockReadings {
  wallClockMs: number;
  uptimeMs: number;
}

/** Tracks whether the app is locked, and whether it is out of the foreground and so covered. */
export function useAppLock() {
  const { appLock, deviceAuthentication } = useServices();
  const { session } = useSession();
  const { isAppLockEnabled, appLockDelaySeconds } = useAppSelector(
    state => state.preferences,
  );
  const isEnabled = isAppLockEnabled && session !== null;
  // A restored session starts locked, and a new sign-in does not.
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInForeground, setIsInForeground] = useState(
    AppState.currentState !== 'background' &&
      AppState.currentState !== 'inactive',
  );
  const backgroundStart = useRef<ClockReadings | null>(null);
  const pendingPrompt = useRef<Promise<boolean> | null>(null);

  if (isLocked && !isEnabled) {
    setIsLocked(false);
  }

  const handleAppState = useEffectEvent((state: AppStateStatus) => {
    const now = { wallClockMs: Date.now(), uptimeMs: appLock.getUptimeMs() };
    const start = backgroundStart.current;
    if (state === 'background') {
      backgroundStart.current ??= now;
      setIsInForeground(false);
    } else if (state === 'inactive' && !pendingPrompt.current) {
      // iOS is inactive in the app switcher, and also during its authentication prompt.
      setIsInForeground(false);
    } else if (state === 'active') {
      if (start && getElapsedMs(start, now) >= appLockDelaySeconds * 1000) {
        setIsLocked(isEnabled);
      }
      backgroundStart.current = null;
      setIsInForeground(true);
    }
  });

  useEffect(() => {
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', state =>
      handleAppState(state),
    );
    return () => subscription.remove();
  }, []);

  // On Android this is a setting of the current activity, which exists only once it has resumed.
  useEffect(() => {
    if (isInForeground) {
      appLock.setAppSwitcherCovered(isEnabled);
    }
  }, [appLock, isEnabled, isInForeground]);

  const authenticateUser = useCallback<AuthenticateUser>(
    async prompt => {
      // A lock screen that appears during a payment's prompt shares the result of that prompt.
      pendingPrompt.current ??= deviceAuthentication.authenticateUser(prompt);
      try {
        const isAuthenticated = await pendingPrompt.current;
        if (isAuthenticated) {
          backgroundStart.current = null;
          setIsLocked(false);
        }
        return isAuthenticated;
      } finally {
        pendingPrompt.current = null;
      }
    },
    [deviceAuthentication],
  );

  return {
    isLocked,
    isCovered: isEnabled && !isInForeground,
    authenticateUser,
  };
}

/** The user can set the wall clock back, and the uptime may pause during sleep. */
function getElapsedMs(start: ClockReadings, end: ClockReadings): number {
  return Math.max(
    end.wallClockMs - start.wallClockMs,
    end.uptimeMs - start.uptimeMs,
  );
}
