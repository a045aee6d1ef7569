import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invoice } from '../../api/invoices';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatDate } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { CheckboxIndicator } from '../ui/Checkbox';
import { Icon, type IconName } from '../ui/Icon';
import { joinLabels } from '../ui/RowText';
import { StatusPill } from '../ui/StatusPill';
import { InvoiceAmount } from './InvoiceAmount';
import {
  describeAmount,
  describeAssignee,
  describeCheck,
  describeExport,
  describeInvoiceDate,
  describeSlipPosition,
  getCreditorName,
  getListPill,
} from './invoiceTexts';
import { useOpenInvoice } from './useOpenInvoice';

interface InvoiceRowProps {
  invoice: Invoice;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggleSelection?: (invoiceId: string) => void;
}

function InvoiceRow({
  invoice,
  isSelected,
  onToggleSelection,
}: InvoiceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const openInvoice = useOpenInvoice();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  const creditorName = getCreditorName(invoice, t);
  const dateText = invoice.statusDate
    ? formatDate(invoice.statusDate)
    : describeInvoiceDate(invoice, t);
  const pill = getListPill(invoice, t);
  const copyLabel = invoice.unpaidCopyId && t('invoices.unpaidCopy.pill');
  const notes = listNotes(invoice, t);
  const isSelecting = isSelected !== undefined;
  const toggleSelection =
    onToggleSelection && (() => onToggleSelection(invoice.id));

  return (
    <Card
      variant="listItem"
      aria-label={joinLabels(
        creditorName,
        describeAmount(invoice, t),
        dateText,
        pill?.label,
        copyLabel,
        ...notes.map(({ text }) => text),
      )}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={isSelecting ? toggleSelection : () => openInvoice(invoice.id)}
      onLongPress={toggleSelection}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {isSelecting && (
        <View style={!isNarrow && styles.checkbox}>
          <CheckboxIndicator isChecked={isSelected} />
        </View>
      )}
      {!isSelecting && !isNarrow && (
        <Avatar name={creditorName} shape="square" />
      )}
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
        {notes.map(({ icon, text }) => (
          <View key={icon} style={styles.note}>
            <Icon name={icon} size={14} color="tertiary" />
            <AppText
              variant="caption"
              color="tertiary"
              numberOfLines={1}
              style={styles.truncated}
            >
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

function listNotes(invoice: Invoice, t: TFunction) {
  const notes: { icon: IconName; text: string | null | undefined }[] = [
    { icon: 'share-outline', text: describeExport(invoice, t) },
    { icon: 'layers-outline', text: describeSlipPosition(invoice, t) },
    { icon: 'checkmark-circle-outline', text: describeCheck(invoice, t) },
    { icon: 'person-outline', text: describeAssignee(invoice, t) },
    { icon: 'chatbubble-outline', text: invoice.latestComment?.text },
  ];
  return notes.filter(({ text }) => text);
}

export const InvoiceListItem = memo(InvoiceRow);

const useStyles = createThemedStyles(({ tones, spacing }) => ({
  card: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingVertical: 10,
  },
  selectedCard: { backgroundColor: tones.accent.tint },
  checkbox: { width: 40, alignItems: 'center' },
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
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
