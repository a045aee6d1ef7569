import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/tokens';

interface ToastContainerProps {
  /** Undefined if the focused screen has neither a tab bar nor an `ActionBar`. */
  bottomBarHeight: number | undefined;
  isSheetOpen: boolean;
  children: ReactNode;
}

/**
 * Positions a toast above the bottom bar. A sheet or a screen without a bar can have buttons
 * anywhere near the bottom edge, so there the toast is at the top.
 */
export function ToastContainer({
  bottomBarHeight,
  isSheetOpen,
  children,
}: ToastContainerProps) {
  const insets = useSafeAreaInsets();
  const bottom = isSheetOpen ? undefined : bottomBarHeight;
  const top = isSheetOpen ? insets.top : insets.top + sizes.appBar;

  return (
    <KeyboardStickyView
      enabled={bottom !== undefined}
      offset={{ opened: bottom }}
      pointerEvents="box-none"
      style={[styles.container, bottom === undefined ? { top } : { bottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, right: spacing.md },
});
