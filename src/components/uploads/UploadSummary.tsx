import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface UploadSummaryProps {
  icon: IconName;
  tone: Tone;
  name: string;
  status: ReactNode;
  children: ReactNode;
}

export function UploadSummary({
  icon,
  tone,
  name,
  status,
  children,
}: UploadSummaryProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} size={44} />
      <View style={styles.details}>
        <View style={!hasLargeText && styles.titleRow}>
          <AppText
            variant="label"
            weight="semibold"
            numberOfLines={hasLargeText ? 2 : 1}
            style={styles.name}
          >
            {name}
          </AppText>
          <View style={styles.status}>{status}</View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.row },
  details: { flex: 1, justifyContent: 'space-evenly', gap: spacing.xxs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
