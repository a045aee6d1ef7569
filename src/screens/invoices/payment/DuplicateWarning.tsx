import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice, InvoiceWarning } from '../../../api/invoices';
import {
  describeAmount,
  describeSource,
  getStatusPill,
} from '../../../components/invoices/invoiceTexts';
import { useOpenInvoice } from '../../../components/invoices/useOpenInvoice';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { StatusPill } from '../../../components/ui/StatusPill';
import { Touchable } from '../../../components/ui/Touchable';
import { spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';

interface DuplicateWarningProps {
  invoice: Invoice;
  warning: InvoiceWarning;
}

export function DuplicateWarning({ invoice, warning }: DuplicateWarningProps) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();
  const { earlierInvoice, earlierPayment } = warning;
  const hasSameReference =
    invoice.reference !== null &&
    invoice.reference === earlierPayment?.reference;
  const sourceText = earlierPayment
    ? describeSource(earlierPayment.bankAccount, t)
    : t('invoices.actions.markedPaid');
  const { label, tone } = getStatusPill(earlierInvoice.status, t);

  function getMatchKey() {
    if (invoice.amount !== earlierInvoice.amount) {
      return 'reference';
    }
    return hasSameReference ? 'referenceAndAmount' : 'amount';
  }

  return (
    <InlineAlert
      tone="warning"
      icon="copy"
      title={t('invoices.duplicate.title')}
      message={t(`invoices.duplicate.match.${getMatchKey()}`)}
    >
      <Touchable
        onPress={() => openInvoice(earlierInvoice.id)}
        style={styles.link}
      >
        <View style={styles.payment}>
          <View style={styles.amount}>
            <AppText variant="label" weight="semibold">
              {describeAmount(earlierInvoice, t)}
            </AppText>
            <StatusPill label={label} tone={tone} />
          </View>
          <AppText variant="caption" color="tertiary">
            {`${formatDate(earlierInvoice.statusDate)} · ${sourceText}`}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="tertiary" />
      </Touchable>
    </InlineAlert>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.row,
    paddingRight: spacing.sm,
  },
  payment: { flex: 1, gap: spacing.xxs },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
