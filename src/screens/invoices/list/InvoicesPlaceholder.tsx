import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { PlaceholderBlock } from '../../../components/ui/LoadingPlaceholder';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { ListPlaceholder } from '../../../components/ui/ListPlaceholder';

export function InvoicesPlaceholder() {
  return (
    <View style={styles.screen}>
      <Card style={styles.summary}>
        <PlaceholderBlock width="35%" height={12} />
        <PlaceholderBlock width="50%" height={24} />
        <PlaceholderBlock height={84} radius={radii.sm} />
      </Card>
      <PlaceholderBlock height={sizes.touchTarget} radius={radii.md} />
      <InvoiceRowsPlaceholder />
    </View>
  );
}

export function InvoiceRowsPlaceholder() {
  return (
    <View style={styles.rows}>
      <ListPlaceholder rowCount={5} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: spacing.row,
    padding: spacing.md,
    overflow: 'hidden',
  },
  summary: { height: 178, gap: spacing.row },
  // Cancels the padding of ListPlaceholder, because the parent has its own.
  rows: { margin: -spacing.md },
});
