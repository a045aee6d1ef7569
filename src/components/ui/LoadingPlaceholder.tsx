import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../theme/tokens';

const PULSE_PERIOD_MS = 1600;
const MIN_OPACITY = 0.5;

interface LoadingPlaceholderProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface PlaceholderBlockProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

/** Pulses `children`, which are `PlaceholderBlock`s in the layout of the loaded content. */
export function LoadingPlaceholder({
  style,
  children,
}: LoadingPlaceholderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      const fadeOut = withTiming(MIN_OPACITY, {
        duration: PULSE_PERIOD_MS / 2,
      });
      opacity.set(withRepeat(fadeOut, -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      style={[styles.container, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function PlaceholderBlock({
  width = '100%',
  height,
  radius = radii.xs,
}: PlaceholderBlockProps) {
  const styles = useStyles();
  return (
    <View style={[styles.block, { width, height, borderRadius: radius }]} />
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.md,
    overflow: 'hidden',
  },
  block: { backgroundColor: colors.border },
}));
