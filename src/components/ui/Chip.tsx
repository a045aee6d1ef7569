import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './RowText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress?: () => void;
  variant?: 'outlined' | 'tinted';
  /** Makes the chip a checkbox. */
  isSelected?: boolean;
  /** Marks an active filter that `onPress` removes. */
  isRemovable?: boolean;
  icon?: IconName;
  count?: number;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  variant = 'outlined',
  isSelected,
  isRemovable = false,
  icon,
  count,
  'aria-label': accessibleName = joinLabels(label, count?.toString()),
}: ChipProps) {
  const styles = useStyles();
  const isActive = isSelected || isRemovable;
  const color = isActive || variant === 'tinted' ? 'accent' : 'secondary';
  const leadingIcon = isSelected ? 'checkmark' : icon;

  const chip = (
    <View style={[styles.chip, styles[variant], isActive && styles.active]}>
      {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
      <AppText
        variant="label"
        weight={isActive ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="caption" weight="medium" color="tertiary">
          {count}
        </AppText>
      )}
      {isRemovable && <Icon name="close" size={16} color={color} />}
    </View>
  );

  if (!onPress) {
    return chip;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.target}
    >
      {chip}
    </Touchable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, tones, spacing, radii, sizes }) => ({
    // Extends the touch target from 36 to 44 without changing the layout.
    target: {
      maxWidth: '100%',
      marginVertical: -spacing.xs,
      paddingVertical: spacing.xs,
    },
    chip: {
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: spacing.row,
      borderWidth: 1,
      borderRadius: radii.full,
    },
    label: { flexShrink: 1 },
    outlined: { borderColor: colors.border, backgroundColor: colors.surface },
    tinted: {
      borderColor: tones.accent.tint,
      backgroundColor: tones.accent.tint,
    },
    active: {
      borderColor: colors.accentGraphic,
      backgroundColor: tones.accent.tint,
    },
  }),
);
