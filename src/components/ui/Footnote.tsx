import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface FootnoteProps {
  icon?: IconName;
  text: string;
}

export function Footnote({
  icon = 'information-circle-outline',
  text,
}: FootnoteProps) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={20} color="tertiary" />
      <AppText variant="label" color="tertiary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
