import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceStatus, InvoiceSummary } from '../../../api/invoices';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../theme/tokens';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';

const STATUSES: InvoiceStatus[] = ['open', 'scheduled', 'paid', 'failed'];

interface InvoiceListHeaderProps {
  summary: InvoiceSummary;
  status: InvoiceStatus;
  onStatusChange: (status: InvoiceStatus) => void;
}

export function InvoiceListHeader({
  summary,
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
      {summary.openCount > 0 && <InvoiceSummaryCard summary={summary} />}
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
