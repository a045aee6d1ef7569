import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

interface IconLabelProps {
  icon: IconName;
  label: string;
}

/** Metadata such as a comment count. Screen readers get it from the enclosing row or section. */
export function IconLabel({ icon, label }: IconLabelProps) {
  return (
    <View aria-hidden style={styles.row}>
      <Icon name={icon} size={15} color="tertiary" />
      <AppText variant="caption" color="tertiary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
