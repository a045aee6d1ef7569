import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { TextLink, type LabeledAction } from './TextLink';

export interface SectionHeaderProps {
  title: string;
  action?: LabeledAction;
  /** Precedes `action`. */
  secondaryAction?: LabeledAction;
  trailingText?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  action,
  secondaryAction,
  trailingText,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <AppText
        role="heading"
        variant="label"
        weight="semibold"
        color="tertiary"
        style={styles.title}
      >
        {title}
      </AppText>
      {trailingText ? (
        <AppText variant="label" weight="medium" color="tertiary">
          {trailingText}
        </AppText>
      ) : null}
      {secondaryAction && <TextLink {...secondaryAction} />}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
