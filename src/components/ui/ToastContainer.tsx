import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/tokens';

interface ToastContainerProps {
  /** Undefined unless the focused screen or its bar calls `useBottomToasts`. */
  bottomBarHeight: number | undefined;
  isSheetOpen: boolean;
  children: ReactNode;
}

/**
 * Positions a toast above the bottom bar. Over a sheet, and by default, it is at the top, since
 * buttons can be anywhere near the bottom edge.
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
