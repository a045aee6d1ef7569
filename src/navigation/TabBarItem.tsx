import { View } from 'react-native';
import { Badge } from '../components/ui/Badge';
import { FittedText } from '../components/ui/FittedText';
import { Icon, type IconName } from '../components/ui/Icon';
import { joinLabels } from '../components/ui/RowText';
import { Touchable } from '../components/ui/Touchable';
import { createThemedStyles } from '../theme/createThemedStyles';

export interface TabBadge {
  count: number;
  tone: 'accent' | 'danger';
  /** The accessibility label that replaces the number. */
  label: string;
}

interface TabBarItemProps {
  label: string;
  icon: IconName;
  badge?: TabBadge;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon,
  badge,
  isSelected,
  onPress,
}: TabBarItemProps) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'tertiary';

  return (
    <Touchable
      role="tab"
      aria-label={badge?.count ? joinLabels(label, badge.label) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        <Icon name={icon} size={24} color={color} />
        {badge && (
          <Badge count={badge.count} tone={badge.tone} style={styles.badge} />
        )}
      </View>
      <FittedText variant="micro" weight="semibold" color={color}>
        {label}
      </FittedText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  // Items grow from their label's width, so that "Einstellungen" fits on a 320 pt screen.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    left: 18,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
