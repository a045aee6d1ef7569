import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFooterContext } from '../../context/SheetContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface SheetBodyProps {
  /** The height above which `children` scroll. */
  maxHeight: number;
  children: ReactNode;
}

/** The scroll view of a sheet, and the footer that `SheetFooter` pins over its bottom edge. */
export function SheetBody({ maxHeight, children }: SheetBodyProps) {
  const styles = useStyles();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.md);
  const [footer, setFooter] = useState<ReactNode>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <View style={styles.body}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
      >
        <View
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.content}>
            <SheetFooterContext value={setFooter}>
              {children}
            </SheetFooterContext>
          </View>
          {/* The library sizes the sheet from the scroll content, so it includes the footer's height. */}
          <View
            style={{
              height: footer ? footerHeight + spacing.sm : bottomPadding,
            }}
          />
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View
          testID="pinned-sheet-footer"
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            contentHeight > maxHeight && styles.divider,
            { paddingBottom: bottomPadding },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: spacing.row,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.background,
  },
  divider: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
