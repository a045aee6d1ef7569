import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InvoiceDetail } from '../../../api/invoices';
import { useBusinessDay } from '../../../api/payments';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { SelectField } from '../../../components/ui/SelectField';
import { useServices } from '../../../context/ServicesContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme/tokens';
import {
  formatDate,
  formatWeekdayAndDate,
  getToday,
  toZurichDate,
} from '../../../utils/dates';
import { findDateError, type PaymentDraft } from './paymentDraft';

interface ExecutionDateFieldProps {
  detail: InvoiceDetail;
  draft: PaymentDraft;
  onChange: (date: string) => void;
}

export function ExecutionDateField({
  detail,
  draft: { executionDate: value, bankAccount },
  onChange,
}: ExecutionDateFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const picker = useDisclosure();
  const { data: businessDay } = useBusinessDay(value);
  const earlierBusinessDay = businessDay?.earlierBusinessDay;
  const isPostponed =
    businessDay?.isBusinessDay === false && !earlierBusinessDay;
  const today = getToday();
  const { dueDate } = detail.invoice;
  const dateError = findDateError(detail, value);
  const errorText =
    dateError &&
    t(`invoices.executionDate.errors.${dateError}`, {
      date: formatDate(
        dateError === 'past' ? value : detail.latestExecutionDate,
      ),
    });
  const isAfterConsent =
    bankAccount !== null && value >= toZurichDate(bankAccount.consentExpiresAt);
  const isLate = dueDate !== null && value > dueDate && value > today;
  const todaySuffix =
    value === today ? t('invoices.executionDate.today') : undefined;

  function confirmDate(date: string) {
    picker.close();
    onChange(date);
  }

  return (
    <View style={styles.container}>
      <SelectField
        label={t('invoices.executionDate.label')}
        value={formatDate(value)}
        suffix={
          value === dueDate ? t('invoices.executionDate.dueDate') : todaySuffix
        }
        error={errorText ?? undefined}
        warning={isLate ? t('invoices.executionDate.late') : undefined}
        hint={isPostponed ? t('invoices.executionDate.postponed') : undefined}
        trailingIcon="calendar-outline"
        onPress={picker.open}
      />
      {!dateError && earlierBusinessDay && (
        <InlineAlert
          message={t('invoices.executionDate.banksClosed')}
          action={{
            label: t('invoices.executionDate.useEarlier', {
              date: formatWeekdayAndDate(earlierBusinessDay, language),
            }),
            onPress: () => onChange(earlierBusinessDay),
          }}
        />
      )}
      {!dateError && isAfterConsent && (
        <InlineAlert
          tone="warning"
          message={t('invoices.executionDate.afterConsent', {
            bankName: bankAccount.bankName,
            date: formatDate(bankAccount.consentExpiresAt),
          })}
        />
      )}
      {picker.isOpen && (
        <DatePicker
          title={t('invoices.executionDate.label')}
          value={dateError ? today : value}
          minimumDate={today}
          maximumDate={detail.latestExecutionDate}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
