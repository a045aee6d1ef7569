import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice, InvoiceWarning } from '../../../api/invoices';
import type { Payment } from '../../../api/payments';
import type { Schemas } from '../../../api/types';
import {
  describeAmount,
  describeSource,
  getStatusPill,
  isUnpaid,
} from '../../../components/invoices/invoiceTexts';
import { useOpenInvoice } from '../../../components/invoices/useOpenInvoice';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { StatusPill } from '../../../components/ui/StatusPill';
import { Touchable } from '../../../components/ui/Touchable';
import { spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { BriefWarning } from './BriefWarning';

function getMatchKey(invoice: Invoice, { earlierInvoice }: InvoiceWarning) {
  if (earlierInvoice === null) {
    return invoice.exportDate ? 'exported' : 'unknownOutcome';
  }
  if (isUnpaid(earlierInvoice.status)) {
    return 'exportedCopy';
  }
  if (invoice.reference === null || earlierInvoice.reference === null) {
    return 'amount';
  }
  const hasSameAmount =
    invoice.amount === earlierInvoice.amount &&
    invoice.currency === earlierInvoice.currency;
  return hasSameAmount ? 'referenceAndAmount' : 'reference';
}

interface DuplicateWarningProps {
  invoice: Invoice;
  warning: InvoiceWarning;
  isBrief: boolean;
}

export function DuplicateWarning({
  invoice,
  warning,
  isBrief,
}: DuplicateWarningProps) {
  const { t } = useTranslation();
  const title = t('invoices.duplicate.title');
  const { earlierInvoice } = warning;
  const cause =
    earlierInvoice && (invoice.repeatInterval || earlierInvoice.repeatInterval)
      ? t('repeats.samePeriod')
      : t(`invoices.duplicate.match.${getMatchKey(invoice, warning)}`);

  if (isBrief) {
    return <BriefWarning title={title} cause={cause} />;
  }
  return (
    <InlineAlert tone="warning" icon="copy" title={title} message={cause}>
      {earlierInvoice && !earlierInvoice.isDismissed && (
        <EarlierInvoiceLink
          invoice={earlierInvoice}
          payment={warning.earlierPayment}
        />
      )}
    </InlineAlert>
  );
}

interface EarlierInvoiceLinkProps {
  invoice: Schemas['EarlierInvoice'];
  payment: Payment | null;
}

function EarlierInvoiceLink({ invoice, payment }: EarlierInvoiceLinkProps) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();
  const sourceText = payment
    ? describeSource(payment.bankAccount, t)
    : t(
        isUnpaid(invoice.status)
          ? 'ebanking.exported'
          : 'invoices.actions.markedPaid',
      );
  const { label, tone } = getStatusPill(invoice.status, t);

  return (
    <Touchable onPress={() => openInvoice(invoice.id)} style={styles.link}>
      <View style={styles.payment}>
        <View style={styles.amount}>
          <AppText variant="label" weight="semibold">
            {describeAmount(invoice, t)}
          </AppText>
          <StatusPill label={label} tone={tone} />
        </View>
        <AppText variant="caption" color="tertiary">
          {`${formatDate(invoice.statusDate)} · ${sourceText}`}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="tertiary" />
    </Touchable>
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
