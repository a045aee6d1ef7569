import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { shadows } from '../../theme/tokens';

export const A4_ASPECT_RATIO = 210 / 297;

interface PageFrameProps {
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  children: ReactNode;
}

/**
 * Centres `children` as an A4 page. It draws the edges of the adjacent pages as a hint to swipe,
 * because a paged PDF view shows only the current page.
 */
export function PageFrame({
  hasPreviousPage,
  hasNextPage,
  children,
}: PageFrameProps) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      {hasPreviousPage && <View style={[styles.page, styles.previousPage]} />}
      <View style={styles.page}>{children}</View>
      {hasNextPage && <View style={[styles.page, styles.nextPage]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  frame: { flex: 1, alignSelf: 'center', aspectRatio: A4_ASPECT_RATIO },
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: radii.xs,
    backgroundColor: colors.paper,
    boxShadow: shadows.segment,
  },
  previousPage: { right: '100%', marginRight: spacing.md },
  nextPage: { left: '100%', marginLeft: spacing.md },
}));
