import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AuthenticationContext,
  IsContentHiddenContext,
} from '../context/AppLockContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { AppSwitcherCover } from '../screens/lock/AppSwitcherCover';
import { LockScreen } from '../screens/lock/LockScreen';
import { useAppLock } from './useAppLock';

interface AppLockProviderProps {
  children: ReactNode;
}

/** Hides `children` while the app is locked. They stay mounted, and so keep their input. */
export function AppLockProvider({ children }: AppLockProviderProps) {
  const { WindowOverlay } = useServices();
  const { isLocked, isCovered, authenticateUser } = useAppLock();
  const { signOut } = useSession();
  const [contentKey, setContentKey] = useState(0);

  /** Remounts `children`, so that a sign-out without an authentication reveals no hidden toast. */
  function signOutWhileLocked() {
    signOut();
    setContentKey(key => key + 1);
  }

  return (
    <AuthenticationContext value={authenticateUser}>
      <View
        key={contentKey}
        aria-hidden={isLocked}
        collapsable={false}
        pointerEvents={isLocked ? 'none' : 'auto'}
        style={styles.content}
      >
        <IsContentHiddenContext value={isLocked || isCovered}>
          {children}
        </IsContentHiddenContext>
      </View>
      {(isLocked || isCovered) && (
        <WindowOverlay>
          {isLocked ? (
            <LockScreen
              isInForeground={!isCovered}
              onSignOut={signOutWhileLocked}
            />
          ) : (
            <AppSwitcherCover />
          )}
        </WindowOverlay>
      )}
    </AuthenticationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
