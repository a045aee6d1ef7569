import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { TextColor } from '../../theme/themes';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  plain: 'primary',
  muted: 'secondary',
  tinted: 'accent',
  filled: 'onFill',
  overlay: 'onFill',
} as const satisfies Record<string, TextColor>;

export interface IconButtonProps extends Omit<
  TouchableProps,
  'children' | 'onPress' | 'disabled'
> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  shape?: 'circle' | 'square';
  /** Side of the visible shape. The touch target is never smaller than 44. */
  size?: number;
  iconSize?: number;
  color?: TextColor;
  badgeCount?: number;
  disabled?: boolean;
  isPending?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  shape = 'circle',
  size = 44,
  iconSize = 24,
  color = ICON_COLORS[variant],
  badgeCount = 0,
  disabled = false,
  isPending = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles();
  const { textColors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <View
        style={[
          styles.shape,
          styles[shape],
          styles[variant],
          { width: size, height: size },
        ]}
      >
        {isPending ? (
          <ActivityIndicator aria-hidden color={textColors[color]} />
        ) : (
          <Icon name={icon} size={iconSize} color={color} />
        )}
      </View>
      <Badge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, tones, spacing, radii, sizes }) => ({
    target: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: 0.4 },
    shape: { alignItems: 'center', justifyContent: 'center' },
    circle: { borderRadius: radii.full },
    square: { borderRadius: radii.sm },
    plain: {},
    muted: {
      backgroundColor: colors.surfaceMuted,
      borderWidth: 1,
      borderColor: colors.border,
    },
    tinted: { backgroundColor: tones.accent.tint },
    filled: { backgroundColor: tones.accent.fill },
    overlay: { backgroundColor: colors.overlay },
    badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  }),
);
