import { Text } from 'react-native';

import type { TextSegment } from '../../api/search';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { fontWeights } from '../../theme/tokens';

interface HighlightedTextProps {
  segments: TextSegment[];
}

/** The segments of a search hit, for use inside an `AppText`. */
export function HighlightedText({ segments }: HighlightedTextProps) {
  const styles = useStyles();

  return segments.map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: {
    color: colors.foreground,
    backgroundColor: colors.highlight,
    fontWeight: fontWeights.semibold,
  },
}));
