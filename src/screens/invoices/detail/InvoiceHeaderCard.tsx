import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { InvoiceAmount } from '../../../components/invoices/InvoiceAmount';
import {
  describeExport,
  describeInvoiceDate,
  getCreditorName,
  getOverduePill,
  getStatusPill,
} from '../../../components/invoices/invoiceTexts';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { StatusPill } from '../../../components/ui/StatusPill';
import { spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { OriginalThumbnail } from './OriginalThumbnail';

const THUMBNAIL_WIDTH = 68;

interface InvoiceHeaderCardProps {
  invoice: Invoice;
}

export function InvoiceHeaderCard({ invoice }: InvoiceHeaderCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const exportText = describeExport(invoice, t);
  const pill =
    invoice.status === 'open' && invoice.isOverdue
      ? getOverduePill(t)
      : getStatusPill(invoice.status, t);

  return (
    <Card testID="invoice-header" style={styles.card}>
      <View accessible style={styles.summary}>
        <AppText weight="semibold" color="secondary">
          {getCreditorName(invoice, t)}
        </AppText>
        <InvoiceAmount
          invoice={invoice}
          variant={isNarrow ? 'title' : 'display'}
        />
        <View style={styles.status}>
          <StatusPill {...pill} />
          <AppText variant="label" color="tertiary">
            {describeInvoiceDate(invoice, t)}
          </AppText>
        </View>
        {exportText && (
          <AppText variant="label" color="tertiary">
            {exportText}
          </AppText>
        )}
      </View>
      {!isNarrow && (
        <OriginalThumbnail invoice={invoice} width={THUMBNAIL_WIDTH} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  summary: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
