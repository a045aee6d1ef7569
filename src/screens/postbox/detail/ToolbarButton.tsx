import type { SheetAction } from '../../../components/ui/ActionSheet';
import { FittedText } from '../../../components/ui/FittedText';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import type { TextColor } from '../../../theme/themes';

const LABEL_COLORS = {
  plain: 'secondary',
  success: 'success',
  filled: 'onFill',
} as const satisfies Record<string, TextColor>;

interface ToolbarButtonProps extends SheetAction {
  variant?: keyof typeof LABEL_COLORS;
}

/** An icon above its label. */
export function ToolbarButton({
  icon,
  label,
  variant = 'plain',
  onPress,
}: ToolbarButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      <Icon name={icon} size={24} color={color} />
      <FittedText variant="micro" weight="semibold" color={color}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones, radii, sizes, spacing }) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  filled: {
    paddingHorizontal: 6,
    borderRadius: radii.md,
    backgroundColor: tones.accent.fill,
  },
}));
