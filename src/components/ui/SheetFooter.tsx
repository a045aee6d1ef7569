import { useContext, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SheetFooterContext } from '../../context/SheetContext';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';

interface SheetFooterProps {
  children: ReactNode;
}

/**
 * The last child of a `BottomSheet`: buttons that stay visible while the content scrolls. With the
 * keyboard open or large text they scroll too, since they would cover most of the content.
 * Pinned `children` render in `SheetBody`, outside the contexts that the sheet's content provides.
 */
export function SheetFooter({ children }: SheetFooterProps) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasLargeText = useHasLargeText();
  const footer = <View style={styles.footer}>{children}</View>;

  return isKeyboardVisible || hasLargeText ? (
    footer
  ) : (
    <FooterPortal>{footer}</FooterPortal>
  );
}

interface FooterPortalProps {
  children: ReactNode;
}

function FooterPortal({ children }: FooterPortalProps) {
  const setFooter = useContext(SheetFooterContext);
  if (!setFooter) {
    throw new Error('SheetFooter requires a BottomSheet ancestor.');
  }

  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(null);
  }, [setFooter, children]);

  return null;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
