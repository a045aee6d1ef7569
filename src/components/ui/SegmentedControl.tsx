import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { joinLabels } from './RowText';
import { Touchable } from './Touchable';

export type SegmentOption<Value extends string> = {
  value: Value;
  label: string;
  icon?: IconName;
  badgeCount?: number;
};

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'tertiary';
        const badgeCount = option.badgeCount ?? 0;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={joinLabels(
              option.label,
              badgeCount > 0 ? String(badgeCount) : null,
            )}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                {option.label}
              </AppText>
              <Badge count={badgeCount} tone="danger" variant="tinted" />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, spacing, radii, sizes, shadows }) => ({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.md,
      backgroundColor: colors.surfaceMuted,
    },
    target: {
      flexGrow: 1,
      minWidth: sizes.touchTarget,
      paddingVertical: spacing.xs,
    },
    segment: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.sm,
    },
    selected: {
      backgroundColor: colors.surfaceRaised,
      boxShadow: shadows.segment,
    },
  }),
);
