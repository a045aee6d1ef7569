import { ActivityIndicator } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import type { TextColor } from '../../theme/themes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  filled: 'onFill',
  tinted: 'accent',
  outlined: 'primary',
  text: 'accent',
  inverse: 'onPaper',
  destructive: 'onFill',
  destructiveTinted: 'danger',
  destructiveText: 'danger',
} as const satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps extends Omit<
  TouchableProps,
  'children' | 'onPress' | 'disabled'
> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  disabled = false,
  isPending = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const { textColors } = useTheme();
  const isSmall = size === 'small';
  const hasBackground = variant !== 'text' && variant !== 'destructiveText';
  const labelColor = disabled ? 'tertiary' : LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      isConfirmation={variant === 'destructive'}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isSmall && styles.small,
        disabled && hasBackground && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isPending && (
        <ActivityIndicator aria-hidden color={textColors[labelColor]} />
      )}
      {icon && !isPending && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={labelColor} />
      )}
      <AppText
        variant={isSmall ? 'label' : 'body'}
        weight="semibold"
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, tones, spacing, radii, sizes }) => ({
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
    small: { minHeight: sizes.touchTarget, borderRadius: radii.sm },
    label: { flexShrink: 1 },
    filled: { backgroundColor: tones.accent.fill },
    tinted: { backgroundColor: tones.accent.tint },
    outlined: {
      backgroundColor: colors.background,
      borderWidth: 1,
      borderColor: colors.border,
    },
    text: { minHeight: sizes.touchTarget },
    inverse: { backgroundColor: colors.paper },
    destructive: { backgroundColor: tones.danger.fill },
    destructiveTinted: { backgroundColor: tones.danger.tint },
    destructiveText: { minHeight: sizes.touchTarget },
    disabled: { backgroundColor: colors.border },
  }),
);
