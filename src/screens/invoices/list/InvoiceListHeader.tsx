import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceStatus, InvoiceSummary } from '../../../api/invoices';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../theme/tokens';
import { SegmentTotalCard } from '../totals/SegmentTotalCard';
import type { SegmentTotals } from '../totals/useSegmentTotals';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';

const STATUSES: InvoiceStatus[] = ['open', 'scheduled', 'paid', 'failed'];

interface InvoiceListHeaderProps {
  summary: InvoiceSummary;
  totals: SegmentTotals;
  status: InvoiceStatus;
  onStatusChange: (status: InvoiceStatus) => void;
}

export function InvoiceListHeader({
  summary,
  totals,
  status,
  onStatusChange,
}: InvoiceListHeaderProps) {
  const { t } = useTranslation();
  const options = STATUSES.map(value => ({
    value,
    label: t(`invoices.segments.${value}`),
    badgeCount: value === 'failed' ? summary.failedCount : 0,
  }));

  return (
    <View style={styles.header}>
      {status === 'scheduled' || status === 'paid' ? (
        <SegmentTotalCard totals={totals} />
      ) : (
        summary.openCount > 0 && <InvoiceSummaryCard summary={summary} />
      )}
      <SegmentedControl
        label={t('invoices.timeline.title')}
        options={options}
        value={status}
        onChange={onStatusChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.row, paddingBottom: spacing.row },
});
