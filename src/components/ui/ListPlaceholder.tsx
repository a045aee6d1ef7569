import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { LoadingPlaceholder, PlaceholderBlock } from './LoadingPlaceholder';

const LINE_WIDTHS = ['54%', '76%', '64%'] as const;
const MIN_HEIGHT_FOR_THREE_LINES = 80;

interface ListPlaceholderProps {
  rowCount?: number;
  rowHeight?: number;
  /** The size of each row's avatar or thumbnail. */
  leadingSize?: { width: number; height: number };
  hasSectionHeader?: boolean;
  /** Blocks for the controls above the list. */
  children?: ReactNode;
}

export function ListPlaceholder({
  rowCount = 7,
  rowHeight = 70,
  leadingSize = { width: 40, height: 40 },
  hasSectionHeader = false,
  children,
}: ListPlaceholderProps) {
  return (
    <LoadingPlaceholder>
      {children ? <View style={styles.controls}>{children}</View> : null}
      {hasSectionHeader && (
        <View style={styles.sectionHeader}>
          <PlaceholderBlock width={64} height={12} />
        </View>
      )}
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card
          key={rowIndex}
          variant="listItem"
          style={[styles.row, { height: rowHeight }]}
        >
          <PlaceholderBlock {...leadingSize} radius={radii.sm} />
          <View style={styles.lines}>
            <PlaceholderBlock width={getLineWidth(rowIndex)} height={14} />
            <PlaceholderBlock width={getLineWidth(rowIndex + 1)} height={12} />
            {rowHeight >= MIN_HEIGHT_FOR_THREE_LINES && (
              <PlaceholderBlock width="35%" height={10} />
            )}
          </View>
        </Card>
      ))}
    </LoadingPlaceholder>
  );
}

function getLineWidth(index: number) {
  return LINE_WIDTHS[index % LINE_WIDTHS.length];
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingBottom: spacing.xs },
  sectionHeader: { padding: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  lines: { flex: 1, gap: 10 },
});
