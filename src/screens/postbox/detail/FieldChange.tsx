import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { spacing } from '../../../theme/tokens';

interface FieldChangeProps {
  label: string;
  previousText: string;
  newText: string;
}

/** Both values of a changed field. Long values, such as IBANs, get a line each. */
export function FieldChange({
  label,
  previousText,
  newText,
}: FieldChangeProps) {
  return (
    <View style={styles.change}>
      <AppText variant="caption" color="tertiary">
        {label}
      </AppText>
      <View style={styles.values}>
        <AppText variant="label" color="tertiary" style={styles.previousValue}>
          {previousText}
        </AppText>
        <AppText variant="label" style={styles.newValue}>
          {`→ ${newText}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { paddingVertical: spacing.xs },
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  previousValue: { flexShrink: 1, textDecorationLine: 'line-through' },
  newValue: { flexShrink: 1 },
});
