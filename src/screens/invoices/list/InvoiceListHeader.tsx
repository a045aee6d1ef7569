import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceStatus, InvoiceSummary } from '../../../api/invoices';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { spacing } from '../../../theme/tokens';
import type { InvoiceSelection } from '../selection/useInvoiceSelection';
import { SegmentTotalCard } from '../totals/SegmentTotalCard';
import type { SegmentTotals } from '../totals/useSegmentTotals';
import { InvoiceShortcuts } from './InvoiceShortcuts';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';

const STATUSES: InvoiceStatus[] = ['open', 'scheduled', 'paid', 'failed'];

interface InvoiceListHeaderProps {
  summary: InvoiceSummary;
  totals: SegmentTotals;
  selection: InvoiceSelection;
  status: InvoiceStatus;
  onStatusChange: (status: InvoiceStatus) => void;
}

export function InvoiceListHeader({
  summary,
  totals,
  selection,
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
      {!selection.isSelecting && <InvoiceShortcuts />}
      {status === 'scheduled' || status === 'paid' ? (
        <SegmentTotalCard totals={totals} />
      ) : (
        summary.openCount > 0 &&
        !selection.isSelecting && <InvoiceSummaryCard summary={summary} />
      )}
      <SegmentedControl
        label={t('invoices.timeline.title')}
        options={options}
        value={status}
        onChange={onStatusChange}
      />
      {selection.canSelect && !selection.isSelecting && (
        <SectionHeader
          title={t('paySeveral.selection.invoiceCount', {
            count: selection.totalCount,
          })}
          action={{
            label: t('postbox.selection.start'),
            onPress: selection.startSelection,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.row, paddingBottom: spacing.row },
});
