import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';

interface SheetBodyProps {
  sheetId: string;
  /** The height above which `children` scroll. */
  maxHeight: number;
  children: ReactNode;
}

export function useSheetBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The scroll view of a sheet, and the footer that `SheetFooter` pins over its bottom edge. */
export function SheetBody({ sheetId, maxHeight, children }: SheetBodyProps) {
  const styles = useStyles();
  const bottomPadding = useSheetBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const hasFooter = footerHeight > 0;

  return (
    <View style={styles.body}>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
      >
        <View
          onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
        >
          <View style={styles.content}>{children}</View>
          {/* The library sizes the sheet from the scroll content, so it includes the footer's height. */}
          <View
            style={{
              height: hasFooter ? footerHeight + spacing.sm : bottomPadding,
            }}
          />
        </View>
      </BottomSheetScrollView>
      <View
        testID="pinned-sheet-footer"
        onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          hasFooter && contentHeight > maxHeight && styles.divider,
        ]}
      >
        <PortalHost name={sheetId} />
      </View>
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
  },
  divider: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
