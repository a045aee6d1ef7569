import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '../../api/invoices';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatDate } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { joinLabels } from '../ui/RowText';
import { StatusPill } from '../ui/StatusPill';
import { InvoiceAmount } from './InvoiceAmount';
import {
  describeAmount,
  describeInvoiceDate,
  getCreditorName,
  getListPill,
} from './invoiceTexts';
import { useOpenInvoice } from './useOpenInvoice';

interface InvoiceRowProps {
  invoice: Invoice;
}

function InvoiceRow({ invoice }: InvoiceRowProps) {
  const { t } = useTranslation();
  const openInvoice = useOpenInvoice();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  const creditorName = getCreditorName(invoice, t);
  const dateText = invoice.statusDate
    ? formatDate(invoice.statusDate)
    : describeInvoiceDate(invoice, t);
  const pill = getListPill(invoice, t);
  const copyLabel = invoice.unpaidCopyId && t('invoices.unpaidCopy.pill');
  const slipText =
    invoice.slipCount > 1
      ? t('invoices.slips.position', {
          number: invoice.slipNumber,
          total: invoice.slipCount,
          title: invoice.document?.title,
        })
      : null;

  return (
    <Card
      variant="listItem"
      aria-label={joinLabels(
        creditorName,
        describeAmount(invoice, t),
        dateText,
        pill?.label,
        copyLabel,
        slipText,
      )}
      onPress={() => openInvoice(invoice.id)}
      style={styles.card}
    >
      {!isNarrow && <Avatar name={creditorName} shape="square" />}
      <View style={styles.lines}>
        <View style={!hasLargeText && styles.line}>
          <AppText
            weight="semibold"
            numberOfLines={hasLargeText ? 2 : 1}
            style={styles.truncated}
          >
            {creditorName}
          </AppText>
          <InvoiceAmount invoice={invoice} variant="body" />
        </View>
        <View style={[styles.line, styles.wrapping]}>
          <AppText variant="label" color="tertiary">
            {dateText}
          </AppText>
          {pill && <StatusPill {...pill} />}
          {copyLabel ? <StatusPill label={copyLabel} tone="warning" /> : null}
        </View>
        {slipText && (
          <View style={styles.slip}>
            <Icon name="layers-outline" size={14} color="tertiary" />
            <AppText
              variant="caption"
              color="tertiary"
              numberOfLines={1}
              style={styles.truncated}
            >
              {slipText}
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

export const InvoiceListItem = memo(InvoiceRow);

const styles = StyleSheet.create({
  card: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  truncated: { flexShrink: 1 },
  slip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
