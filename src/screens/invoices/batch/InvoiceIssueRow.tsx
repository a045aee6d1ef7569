import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import {
  describeAmount,
  getCreditorName,
} from '../../../components/invoices/invoiceTexts';
import { useOpenInvoice } from '../../../components/invoices/useOpenInvoice';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { joinLabels } from '../../../components/ui/RowText';
import { Touchable } from '../../../components/ui/Touchable';
import { sizes, spacing } from '../../../theme/tokens';

interface InvoiceIssueRowProps {
  invoice: Invoice;
  issue?: string;
  tone: 'warning' | 'danger';
}

/** An invoice that is not paid, with the reason. It opens the invoice. */
export function InvoiceIssueRow({
  invoice,
  issue,
  tone,
}: InvoiceIssueRowProps) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();
  const creditorName = getCreditorName(invoice, t);
  const amountText = describeAmount(invoice, t);

  return (
    <Touchable
      aria-label={joinLabels(creditorName, amountText, issue)}
      onPress={() => openInvoice(invoice.id)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText weight="medium" style={styles.name}>
            {creditorName}
          </AppText>
          <AppText variant="label" color="secondary">
            {amountText}
          </AppText>
        </View>
        {issue ? (
          <AppText variant="label" color={tone}>
            {issue}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
