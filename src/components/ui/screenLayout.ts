import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

type ScreenLayout = {
  /** Zero while the screen has no `ActionBar`. */
  actionBarHeight: number;
  setActionBarHeight?: (height: number) => void;
};

export const ScreenLayoutContext = createContext<ScreenLayout>({
  actionBarHeight: 0,
});

/** Returns the bottom padding of scrolling content: the safe area inset counts unless a bar covers it. */
export function useContentBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const { actionBarHeight } = useContext(ScreenLayoutContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return hasTabBar || actionBarHeight > 0
    ? spacing.md
    : Math.max(insets.bottom, spacing.md);
}

/** Returns the content container style of a screen's scroll view. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const paddingBottom = useContentBottomPadding();
  return [styles.content, { paddingBottom }];
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
});
