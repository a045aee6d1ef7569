import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentSummary } from '../../api/documents';
import { spacing } from '../../theme/tokens';
import { StatusPill } from '../ui/StatusPill';
import { InvoiceAmount } from './InvoiceAmount';
import { getOverduePill, getStatusPill } from './invoiceTexts';

interface DocumentInvoiceLineProps {
  invoice: NonNullable<DocumentSummary['invoice']>;
}

/** The status and amount of a document's invoice. Several slips have no common amount. */
export function DocumentInvoiceLine({ invoice }: DocumentInvoiceLineProps) {
  const { t } = useTranslation();
  const { status, isOverdue, invoiceCount } = invoice;

  return (
    <View style={styles.line}>
      <StatusPill
        {...(isOverdue ? getOverduePill(t) : getStatusPill(status, t))}
      />
      {invoiceCount > 1 ? (
        <StatusPill
          icon="layers-outline"
          label={t('postbox.invoiceCount', { count: invoiceCount })}
        />
      ) : (
        <InvoiceAmount invoice={invoice} variant="body" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
