import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

export type ListRowProps = AccessibilityProps &
  Pick<
    RowTextProps,
    'title' | 'subtitle' | 'subtitleVariant' | 'numberOfLines'
  > & {
    icon?: IconName;
    leading?: ReactNode;
    value?: string;
    /** Static content inside the pressable area. */
    trailing?: ReactNode;
    /** A separate control beside the pressable area. */
    action?: ReactNode;
    onPress?: () => void;
    hasChevron?: boolean;
    isDestructive?: boolean;
    disabled?: boolean;
  };

export function ListRow({
  title,
  subtitle,
  subtitleVariant,
  numberOfLines,
  icon,
  leading,
  value,
  trailing,
  action,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  disabled,
  ...accessibilityProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const contentStyle = [
    styles.content,
    Boolean(subtitle || leading) && styles.tall,
    hasLargeText && styles.wrapping,
  ];
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <RowText
        title={title}
        titleColor={isDestructive ? 'danger' : 'primary'}
        subtitle={subtitle}
        subtitleVariant={subtitleVariant}
        numberOfLines={numberOfLines}
        style={hasLargeText && styles.wideText}
      />
      {value ? (
        <AppText
          variant="label"
          color="tertiary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="tertiary" />
        </View>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          disabled={disabled}
          style={contentStyle}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tall: { minHeight: 62 },
  // A wide value or pill moves to a second line instead of squeezing the title.
  wrapping: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  wideText: { minWidth: '50%' },
  value: { maxWidth: '50%' },
  chevron: { marginLeft: -spacing.xs },
  action: { marginLeft: -spacing.sm, paddingRight: spacing.row },
});
