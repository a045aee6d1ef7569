import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StarterAllowance } from '../../sync/uploadQuota';
import { spacing } from '../../theme/tokens';
import { QuotaMeter } from '../ui/QuotaMeter';
import { QueuedUploadNote } from './QueuedUploadNote';

interface StarterMeterProps {
  allowance: StarterAllowance;
  children: ReactNode;
}

/** Shows `allowance` below a row with the captions in `children`. */
export function StarterMeter({ allowance, children }: StarterMeterProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.meter}>
      <View style={styles.captions}>{children}</View>
      <QuotaMeter
        used={allowance.usedCount}
        total={allowance.totalCount}
        label={t('scan.allowance.meter')}
      />
      <QueuedUploadNote count={allowance.queuedCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
