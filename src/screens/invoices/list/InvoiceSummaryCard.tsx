import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceSummary } from '../../../api/invoices';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FittedText } from '../../../components/ui/FittedText';
import { spacing, typography } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { formatMoney, toCents } from '../../../utils/money';
import { DueByWeekChart } from './DueByWeekChart';

interface InvoiceSummaryCardProps {
  summary: InvoiceSummary;
}

export function InvoiceSummaryCard({ summary }: InvoiceSummaryCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const hasOverdueChf = toCents(summary.overdueChf) > 0;
  const hasOverdueEur = toCents(summary.overdueEur) > 0;

  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <View accessible style={styles.total}>
          <AppText variant="label" weight="medium" color="tertiary">
            {t('invoices.summary.open', { count: summary.openCount })}
          </AppText>
          <FittedText variant="title">
            {formatMoney(summary.openChf, 'CHF')}
          </FittedText>
          {toCents(summary.openEur) > 0 && (
            <AppText weight="semibold" color="secondary">
              {formatMoney(summary.openEur, 'EUR')}
            </AppText>
          )}
        </View>
        {(hasOverdueChf || hasOverdueEur) && (
          <View
            accessible
            style={isNarrow ? styles.overdueLine : styles.overdue}
          >
            <AppText variant="label" weight="medium" color="tertiary">
              {t('invoices.overdue')}
            </AppText>
            {hasOverdueChf && (
              <AppText weight="bold" color="danger" style={styles.overdueChf}>
                {formatMoney(summary.overdueChf, 'CHF')}
              </AppText>
            )}
            {hasOverdueEur && (
              <AppText weight="bold" color="danger">
                {formatMoney(summary.overdueEur, 'EUR')}
              </AppText>
            )}
          </View>
        )}
      </View>
      {summary.uncountedSlipCount > 0 && (
        <AppText variant="caption" color="tertiary">
          {t('totals.uncountedSlips', { count: summary.uncountedSlipCount })}
        </AppText>
      )}
      {toCents(summary.openChf) > 0 && (
        <DueByWeekChart periodTotals={summary.periodTotals} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  total: { maxWidth: '100%' },
  overdue: { alignItems: 'flex-end', marginLeft: 'auto' },
  overdueLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  overdueChf: { lineHeight: typography.title.lineHeight },
});
