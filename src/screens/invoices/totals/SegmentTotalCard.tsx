import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceTotal } from '../../../api/invoiceTotals';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FittedText } from '../../../components/ui/FittedText';
import { spacing } from '../../../theme/tokens';
import { formatMoney } from '../../../utils/money';
import { PaidByMonthChart } from './PaidByMonthChart';
import type { SegmentTotals } from './useSegmentTotals';
import { YearSwitcher } from './YearSwitcher';

interface SegmentTotalCardProps {
  totals: SegmentTotals;
}

export function SegmentTotalCard({ totals }: SegmentTotalCardProps) {
  const { scheduled, paidYear, years, selectYear } = totals;

  if (paidYear) {
    return (
      <Card style={styles.card}>
        <View style={styles.header}>
          <TotalText status="paid" total={paidYear.total} />
          <YearSwitcher
            year={paidYear.year}
            years={years}
            onChange={selectYear}
          />
        </View>
        <PaidByMonthChart paidYear={paidYear} />
      </Card>
    );
  }
  return scheduled?.invoiceCount ? (
    <Card>
      <TotalText status="scheduled" total={scheduled} />
    </Card>
  ) : null;
}

interface TotalTextProps {
  status: 'scheduled' | 'paid';
  total: InvoiceTotal;
}

function TotalText({ status, total }: TotalTextProps) {
  const { t } = useTranslation();
  const [firstSum, ...otherSums] = total.sums.map(sum =>
    formatMoney(sum.amount, sum.currency),
  );

  return (
    <View accessible style={styles.total}>
      <AppText variant="label" weight="medium" color="tertiary">
        {t(`totals.segment.${status}`, { count: total.invoiceCount })}
      </AppText>
      <FittedText variant="title">
        {firstSum ?? t('invoices.noAmount')}
      </FittedText>
      {otherSums.map(sum => (
        <AppText key={sum} weight="semibold" color="secondary">
          {sum}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  total: { maxWidth: '100%' },
});
