import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { SolidTone } from '../../theme/themes';
import { maxFontScales } from '../../theme/tokens';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  count: number;
  tone?: SolidTone;
  variant?: 'solid' | 'tinted';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing when `count` is 0. */
export function Badge({
  count,
  tone = 'accent',
  variant = 'solid',
  style,
}: BadgeProps) {
  const styles = useStyles();
  const { fill, tint } = useTheme().tones[tone];
  const isSolid = variant === 'solid';

  if (count === 0) {
    return null;
  }
  return (
    <View
      style={[styles.badge, { backgroundColor: isSolid ? fill : tint }, style]}
    >
      <AppText
        variant="caption"
        weight="bold"
        color={isSolid ? 'onFill' : tone}
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.full,
  },
}));
