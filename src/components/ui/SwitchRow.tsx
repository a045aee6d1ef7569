import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TOGGLE_DURATION_MS = 150;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function SwitchRow({
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: TOGGLE_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onValueChange(!value)}
      hasChevron={false}
      trailing={
        <View style={[styles.track, value && styles.checked]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  checked: { backgroundColor: colors.accentGraphic },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.onFill,
    boxShadow: shadows.segment,
  },
}));
