import { useWindowDimensions, View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';

/** 474 pt in an 844 pt window, which leaves the title and the tags in view. */
const HEIGHT_RATIO = 474 / 844;
/** The height that the bars, the title and the sender need on a small phone. */
const RESERVED_HEIGHT = 264;

interface PreviewFrameProps extends ViewProps {
  isCompact?: boolean;
}

/** The area of the page preview. `isCompact` shrinks it to its content. */
export function PreviewFrame({
  isCompact = false,
  ...viewProps
}: PreviewFrameProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const minHeight = Math.min(
    Math.round(height * HEIGHT_RATIO),
    height - RESERVED_HEIGHT,
  );

  return (
    <View style={[styles.frame, !isCompact && { minHeight }]} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  frame: {
    overflow: 'hidden',
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
