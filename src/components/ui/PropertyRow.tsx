import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from './AppText';
import { joinLabels } from './RowText';
import { Touchable } from './Touchable';

interface PropertyRowProps {
  label: string;
  value: string;
  /** `stacked` gives the value the full width, for payment data. */
  layout?: 'inline' | 'stacked';
  onPress?: () => void;
  trailing?: ReactNode;
}

export function PropertyRow({
  label,
  value,
  layout = 'inline',
  onPress,
  trailing,
}: PropertyRowProps) {
  const isStacked = useHasLargeText() || layout === 'stacked';
  const contentStyle = [
    styles.content,
    isStacked ? styles.stacked : styles.inline,
  ];
  const content = (
    <>
      <AppText variant={isStacked ? 'caption' : 'label'} color="tertiary">
        {label}
      </AppText>
      <AppText
        variant="label"
        weight="medium"
        color={onPress ? 'accent' : 'primary'}
        selectable={!onPress}
        style={!isStacked && styles.inlineValue}
      >
        {value}
      </AppText>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={joinLabels(label, value)}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  inline: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  inlineValue: { flex: 1, minWidth: 0, textAlign: 'right' },
  stacked: { minHeight: 52, justifyContent: 'center' },
  trailing: { marginLeft: -spacing.md, paddingRight: spacing.xs },
});
