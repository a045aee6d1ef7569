import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { ScreenBoundary } from '../components/ScreenBoundary';
import { SheetProvider } from '../components/ui/SheetProvider';
import { useOptionalActiveAccountId } from '../context/ActiveAccountIdContext';
import { useIsContentHidden } from '../context/AppLockContext';
import { useTheme } from '../theme/ThemeProvider';
import type { Theme } from '../theme/themes';
import { navigationRef } from './navigationRef';
import { usePendingLink } from './usePendingLink';
import { usePendingShare } from './usePendingShare';

interface AppNavigationContainerProps {
  children: ReactNode;
}

/** Remounts all screens and sheets on an account switch, so none keeps the previous account's data. */
export function AppNavigationContainer({
  children,
}: AppNavigationContainerProps) {
  const accountId = useOptionalActiveAccountId();
  return (
    <AccountNavigationContainer key={accountId}>
      {children}
    </AccountNavigationContainer>
  );
}

interface AccountNavigationContainerProps {
  children: ReactNode;
}

function AccountNavigationContainer({
  children,
}: AccountNavigationContainerProps) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      {/* Sheets render outside their screen, and so outside its boundary. */}
      <ScreenBoundary>
        <SheetProvider>
          {children}
          {isReady && <PendingNavigation />}
        </SheetProvider>
      </ScreenBoundary>
    </NavigationContainer>
  );
}

/** Opens the links and shared files that wait. */
function PendingNavigation() {
  // A document that opened behind the lock screen would be marked as read.
  const canNavigate = !useIsContentHidden();

  usePendingLink(canNavigate);
  usePendingShare(canNavigate);
  return null;
}

function createNavigationTheme({
  isDark,
  colors,
  tones,
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.accent.fill,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.border,
      notification: tones.danger.fill,
    },
  };
}
