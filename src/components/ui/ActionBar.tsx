import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomToasts } from '../../hooks/useBottomToasts';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { ScreenLayoutContext } from './screenLayout';

interface ActionBarProps {
  children: ReactNode;
}

/** The fixed footer of a `Screen`. It moves up with the keyboard. */
export function ActionBar({ children }: ActionBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { actionBarHeight, setActionBarHeight } =
    useContext(ScreenLayoutContext);
  const paddingBottom = Math.max(insets.bottom, spacing.md);

  useEffect(() => () => setActionBarHeight?.(0), [setActionBarHeight]);
  useBottomToasts(actionBarHeight);

  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.row }}
      onLayout={event => setActionBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.row,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
