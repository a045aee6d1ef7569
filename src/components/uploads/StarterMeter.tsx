import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { spacing } from '../../theme/tokens';
import { QuotaMeter } from '../ui/QuotaMeter';

interface StarterMeterProps {
  children: ReactNode;
}

/** The active account's starter allowance, below a row with the captions in `children`. */
export function StarterMeter({ children }: StarterMeterProps) {
  const { t } = useTranslation();
  const { starterUploadsUsed, starterUploadLimit } = useActiveAccount();
  return (
    <View style={styles.meter}>
      <View style={styles.captions}>{children}</View>
      <QuotaMeter
        used={starterUploadsUsed}
        total={starterUploadLimit}
        label={t('scan.allowance.meter')}
      />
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
