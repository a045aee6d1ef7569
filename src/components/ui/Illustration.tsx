import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  ILLUSTRATION_HEIGHT,
  ILLUSTRATION_WIDTH,
  illustrationDots,
  illustrations,
  type IllustrationName,
} from '../../assets/illustrations';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { Tone } from '../../theme/themes';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export type IllustrationBadge = { icon: IconName; tone: Tone };

interface IllustrationProps {
  name: IllustrationName;
  badge?: IllustrationBadge;
}

/** Below this window height the picture shrinks, so that the text and actions stay in view. */
const COMPACT_WINDOW_HEIGHT = 700;
const COMPACT_SCALE = 0.6;

export function Illustration({ name, badge }: IllustrationProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const scale = isCompact ? COMPACT_SCALE : 1;

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={ILLUSTRATION_WIDTH * scale}
        height={ILLUSTRATION_HEIGHT * scale}
        viewBox={`0 0 ${ILLUSTRATION_WIDTH} ${ILLUSTRATION_HEIGHT}`}
      >
        <Circle cx={120} cy={92} r={86} fill={tones.accent.tint} />
        {illustrationDots}
        {illustrations[name]}
      </Svg>
      {badge && (
        <View style={styles.badge}>
          <IconTile {...badge} shape="circle" size={isCompact ? 32 : 44} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  illustration: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: '12%',
    bottom: '7%',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
