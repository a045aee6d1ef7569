import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AuthenticationContext,
  IsContentHiddenContext,
} from '../context/AppLockContext';
import { AppSwitcherCover } from '../screens/lock/AppSwitcherCover';
import { LockScreen } from '../screens/lock/LockScreen';
import { useAppLock } from './useAppLock';

interface AppLockProviderProps {
  children: ReactNode;
}

/** Hides `children` while the app is locked. They stay mounted, and so keep their input. */
export function AppLockProvider({ children }: AppLockProviderProps) {
  const { isLocked, isCovered, authenticateUser } = useAppLock();

  return (
    <AuthenticationContext value={authenticateUser}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        pointerEvents={isLocked ? 'none' : 'auto'}
        style={styles.content}
      >
        <IsContentHiddenContext value={isLocked || isCovered}>
          {children}
        </IsContentHiddenContext>
      </View>
      {isLocked && <LockScreen isInForeground={!isCovered} />}
      {isCovered && !isLocked && <AppSwitcherCover />}
    </AuthenticationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
