import { Portal } from '@gorhom/portal';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { EnclosingSheetContext } from '../../context/SheetContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { ErrorAlert } from './ErrorAlert';
import { useSheetBottomPadding } from './SheetBody';

interface SheetFooterProps {
  /** The failure of the sheet's action, shown above `children`. */
  error?: unknown;
  children: ReactNode;
}

/**
 * The last child of a `BottomSheet`: buttons that stay visible while the content scrolls. With the
 * keyboard open or large text they scroll too, since they would cover most of the content.
 * Pinned `children` render in `SheetBody`, outside the contexts that the sheet's content provides.
 */
export function SheetFooter({ error, children }: SheetFooterProps) {
  const styles = useStyles();
  const paddingBottom = useSheetBottomPadding();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasLargeText = useHasLargeText();
  const sheet = useContext(EnclosingSheetContext);
  if (!sheet) {
    throw new Error('SheetFooter requires a BottomSheet ancestor.');
  }

  const footer = (
    <View style={styles.footer}>
      <ErrorAlert error={error} />
      {children}
    </View>
  );

  if (isKeyboardVisible || hasLargeText) {
    return footer;
  }
  return (
    <Portal hostName={sheet.id}>
      <View key={sheet.id} style={[styles.pinned, { paddingBottom }]}>
        {footer}
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  footer: { gap: spacing.sm },
  pinned: {
    paddingTop: spacing.row,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
}));
