import { createContext, useContext } from 'react';

import type { DeviceAuthentication } from '../services/types';

export type AuthenticateUser = DeviceAuthentication['authenticateUser'];

export const AuthenticationContext = createContext<AuthenticateUser | null>(
  null,
);

/**
 * Returns the device authentication. A success also counts as unlocking the app, since the prompt
 * itself moves the app to the background on Android 10 and earlier.
 */
export function useAuthenticateUser(): AuthenticateUser {
  const authenticateUser = useContext(AuthenticationContext);
  if (!authenticateUser) {
    throw new Error('useAuthenticateUser requires an AppLockProvider ancestor');
  }
  return authenticateUser;
}

export const IsContentHiddenContext = createContext(false);

/** Returns true while the lock screen or the app switcher's cover hides the calling component. */
export function useIsContentHidden(): boolean {
  return useContext(IsContentHiddenContext);
}
