import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { ListGroup } from './ListGroup';
import { PlaceholderBlock } from './LoadingPlaceholder';

interface ListGroupPlaceholderProps {
  rowCount: number;
}

/** The shape of a section header above a `ListGroup`, for use in a `LoadingPlaceholder`. */
export function ListGroupPlaceholder({ rowCount }: ListGroupPlaceholderProps) {
  return (
    <View>
      <View style={styles.header}>
        <PlaceholderBlock width={96} height={12} />
      </View>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <PlaceholderBlock width={40} height={40} radius={radii.sm} />
            <View style={styles.lines}>
              <PlaceholderBlock width="60%" height={14} />
              <PlaceholderBlock width="40%" height={10} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingVertical: spacing.row },
  row: {
    height: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
