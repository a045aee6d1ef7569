import { StyleSheet } from 'react-native';

import { sizes, spacing, typography } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export type LabeledAction = {
  label: string;
  onPress: () => void;
};

interface TextLinkProps
  extends Omit<TouchableProps, 'children' | 'onPress'>, LabeledAction {
  icon?: IconName;
}

export function TextLink({
  label,
  onPress,
  icon,
  style,
  ...touchableProps
}: TextLinkProps) {
  const hasLargeText = useHasLargeText();
  const color = touchableProps.disabled ? 'tertiary' : 'accent';

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.link, !hasLargeText && styles.compact, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        weight="semibold"
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  // The negative margin reduces the touch target to the height of its text in the layout.
  compact: {
    marginVertical: (typography.label.lineHeight - sizes.touchTarget) / 2,
  },
  label: { flexShrink: 1 },
});
