import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
} from '../../../utils/dates';

interface ExecutionDateFieldProps {
  value: string;
  dueDate: string | null;
  onChange: (date: string) => void;
}

export function ExecutionDateField({
  value,
  dueDate,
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
        warning={isLate ? t('invoices.executionDate.late') : undefined}
        hint={isPostponed ? t('invoices.executionDate.postponed') : undefined}
        trailingIcon="calendar-outline"
        onPress={picker.open}
      />
      {earlierBusinessDay && (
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
      {picker.isOpen && (
        <DatePicker
          title={t('invoices.executionDate.label')}
          value={value}
          minimumDate={today}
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
