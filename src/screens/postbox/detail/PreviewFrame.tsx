import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';

/** 474 pt in an 844 pt window, which leaves the title and the tags in view. */
const HEIGHT_RATIO = 474 / 844;

/** The area of the page preview. `isCompact` shrinks it to its content. */
export function PreviewFrame({
  isCompact = false,
  ...viewProps
}: ViewProps & { isCompact?: boolean }) {
  const styles = useStyles();
  const minHeight = Math.round(useWindowDimensions().height * HEIGHT_RATIO);

  return (
    <View style={[styles.frame, !isCompact && { minHeight }]} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: {
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
