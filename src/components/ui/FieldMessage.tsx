import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface FieldMessageProps {
  hint?: string;
  warning?: string;
  error?: string;
}

/** Shows the most severe of `error`, `warning` and `hint`. */
export function FieldMessage({ hint, warning, error }: FieldMessageProps) {
  useAnnouncement(error);

  if (error || warning) {
    const color = error ? 'danger' : 'warning';
    return (
      <View role={error ? 'alert' : undefined} style={styles.message}>
        <Icon
          name={error ? 'alert-circle' : 'warning'}
          size={16}
          color={color}
        />
        <AppText
          variant="caption"
          weight="medium"
          color={color}
          style={styles.text}
        >
          {error || warning}
        </AppText>
      </View>
    );
  }
  return hint ? (
    <AppText variant="caption" color="tertiary">
      {hint}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: spacing.xs },
  text: { flex: 1 },
});
