import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';

interface FieldRowProps {
  /** The relative width of each child; 1 by default. */
  weights?: readonly number[];
  children: ReactNode;
}

/** Fields side by side. They stack at large font scales. */
export function FieldRow({ weights = [], children }: FieldRowProps) {
  const isStacked = useHasLargeText();

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(
        children,
        (field, index) =>
          field && (
            <View style={!isStacked && { flex: weights[index] ?? 1 }}>
              {field}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.row },
  column: { gap: spacing.md },
});
