import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBusinessDay } from '../../../api/payments';
import { InvoiceAmount } from '../../../components/invoices/InvoiceAmount';
import {
  describeSlipPosition,
  getCreditorName,
} from '../../../components/invoices/invoiceTexts';
import { AppText } from '../../../components/ui/AppText';
import { joinLabels } from '../../../components/ui/RowText';
import { TextLink } from '../../../components/ui/TextLink';
import { useServices } from '../../../context/ServicesContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme/tokens';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import {
  formatDate,
  formatWeekdayAndDate,
  getToday,
} from '../../../utils/dates';
import { findDateError } from '../payment/paymentDraft';
import { InvoiceWarningNotice } from '../warnings/InvoiceWarningNotice';
import type { DraftPayment } from './batchDraft';

interface PaymentReviewRowProps {
  payment: DraftPayment;
  onDateChange: (invoiceId: string, date: string) => void;
}

export function PaymentReviewRow({
  payment,
  onDateChange,
}: PaymentReviewRowProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { DatePicker } = useServices();
  const picker = useDisclosure();
  const { invoice, executionDate } = payment;
  const creditorName = getCreditorName(invoice, t);
  const slipText = describeSlipPosition(invoice, t);
  const dateLabel = t('invoices.executionDate.label');
  const dateNote = getDateNote(payment, t);

  function confirmDate(date: string) {
    picker.close();
    onDateChange(invoice.id, date);
  }

  return (
    <View style={styles.row}>
      <View style={!hasLargeText && styles.summary}>
        <View style={!hasLargeText && styles.texts}>
          <AppText weight="medium" numberOfLines={2}>
            {creditorName}
          </AppText>
          <View style={styles.line}>
            <TextLink
              label={formatDate(executionDate)}
              aria-label={joinLabels(
                dateLabel,
                creditorName,
                formatDate(executionDate),
              )}
              onPress={picker.open}
            />
            {dateNote && (
              <AppText variant="label" color={dateNote.color}>
                {`· ${dateNote.text}`}
              </AppText>
            )}
          </View>
        </View>
        <InvoiceAmount invoice={invoice} variant="body" />
      </View>
      {slipText && (
        <AppText variant="caption" color="warning">
          {slipText}
        </AppText>
      )}
      <BanksClosedHint payment={payment} onDateChange={onDateChange} />
      {payment.warnings.map(warning => (
        <InvoiceWarningNotice
          key={warning.kind}
          invoice={invoice}
          warning={warning}
          isBrief
        />
      ))}
      {picker.isOpen && (
        <DatePicker
          title={dateLabel}
          value={
            findDateError(payment, executionDate) ? getToday() : executionDate
          }
          minimumDate={getToday()}
          maximumDate={payment.latestExecutionDate}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </View>
  );
}

function getDateNote(payment: DraftPayment, t: TFunction) {
  const { executionDate } = payment;
  const { dueDate } = payment.invoice;
  if (findDateError(payment, executionDate)) {
    return {
      text: t('invoices.blockers.chooseDate'),
      color: 'danger',
    } as const;
  }
  if (executionDate === dueDate) {
    return {
      text: t('invoices.executionDate.dueDate'),
      color: 'tertiary',
    } as const;
  }
  if (executionDate === getToday()) {
    return {
      text: t('invoices.executionDate.today'),
      color: 'tertiary',
    } as const;
  }
  return dueDate !== null && executionDate > dueDate
    ? ({ text: t('paySeveral.review.late'), color: 'warning' } as const)
    : null;
}

function BanksClosedHint({ payment, onDateChange }: PaymentReviewRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { invoice, executionDate } = payment;
  // The review states it for the default date, so only a chosen date needs a request.
  const isChosenDate = executionDate !== invoice.defaultExecutionDate;
  const { data: businessDay } = useBusinessDay(executionDate, isChosenDate);
  const earlierDay = isChosenDate
    ? businessDay?.earlierBusinessDay
    : payment.earlierBusinessDay;

  if (!earlierDay) {
    return null;
  }
  return (
    <View style={[styles.line, styles.hint]}>
      <AppText variant="label" color="tertiary">
        {t('paySeveral.review.banksClosed')}
      </AppText>
      <TextLink
        label={t('invoices.executionDate.useEarlier', {
          date: formatWeekdayAndDate(earlierDay, language),
        })}
        onPress={() => onDateChange(invoice.id, earlierDay)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  // Keeps its touch target apart from that of the date.
  hint: { paddingVertical: spacing.sm },
});
