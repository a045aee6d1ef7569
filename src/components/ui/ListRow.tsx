import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps
  extends
    AccessibilityProps,
    Pick<TouchableProps, 'isConfirmation'>,
    Pick<
      RowTextProps,
      'title' | 'subtitle' | 'subtitleVariant' | 'numberOfLines'
    > {
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Static content inside the pressable area. */
  trailing?: ReactNode;
  /** Moves `trailing` below a text that needs its space. Large text always does that. */
  wrapsTrailing?: boolean;
  /** A small mark at the end of the row. Unlike `trailing`, it never moves below the text. */
  indicator?: ReactNode;
  /** A separate control beside the pressable area. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleVariant,
  numberOfLines,
  icon,
  leading,
  value,
  trailing,
  wrapsTrailing = false,
  indicator,
  action,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  isConfirmation,
  disabled,
  ...accessibilityProps
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const isWrapping = wrapsTrailing || hasLargeText;
  const contentStyle = [
    styles.content,
    Boolean(subtitle || leading) && styles.tall,
    !hasLargeText && styles.flexible,
  ];
  const content = (
    <>
      {icon && !hasLargeText && (
        <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />
      )}
      {leading}
      <View style={[styles.body, isWrapping && styles.wrapping]}>
        <RowText
          title={title}
          titleColor={isDestructive ? 'danger' : 'primary'}
          subtitle={subtitle}
          subtitleVariant={subtitleVariant}
          numberOfLines={numberOfLines}
          style={isWrapping && styles.intrinsicWidth}
        />
        {value ? (
          <AppText
            variant="label"
            color="tertiary"
            style={!hasLargeText && styles.value}
          >
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {indicator}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color="tertiary" />
        </View>
      )}
    </>
  );

  return (
    <View style={!hasLargeText && styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          isConfirmation={isConfirmation}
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
      {action ? (
        <View style={hasLargeText ? styles.stackedAction : styles.action}>
          {action}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tall: { minHeight: 62 },
  flexible: { flex: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.row,
  },
  // A value or pill that does not fit beside the text moves below it.
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  intrinsicWidth: { flexBasis: 'auto' },
  value: { maxWidth: '60%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.xs },
  action: { marginLeft: -spacing.sm, paddingRight: spacing.row },
  stackedAction: { padding: spacing.md, paddingTop: 0 },
});
