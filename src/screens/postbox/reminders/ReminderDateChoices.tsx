import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DocumentDetail } from '../../../api/documents';
import { HighlightedText } from '../../../components/documents/HighlightedText';
import { AppText } from '../../../components/ui/AppText';
import { ListGroup } from '../../../components/ui/ListGroup';
import { RadioCard } from '../../../components/ui/RadioCard';
import { RadioRow } from '../../../components/ui/RadioRow';
import { useServices } from '../../../context/ServicesContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLanguage } from '../../../hooks/useLanguage';
import { spacing } from '../../../theme/tokens';
import {
  addCalendarDays,
  formatDate,
  formatWeekdayAndDate,
  getToday,
} from '../../../utils/dates';
import { isDeadlineAhead, type ReminderChoice } from './reminderChoices';

interface ReminderDateChoicesProps {
  document: DocumentDetail;
  choices: ReminderChoice[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function ReminderDateChoices({
  document: { deadline, deadlineQuote },
  choices,
  selectedDate,
  onSelect,
}: ReminderDateChoicesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const picker = useDisclosure();
  const isCustomDate = choices.every(({ date }) => date !== selectedDate);
  const hasDeadline = isDeadlineAhead(deadline, getToday());
  const getRadioProps = ({ kind, date }: ReminderChoice) => ({
    title: t(`reminders.choices.${kind}`),
    isSelected: date === selectedDate,
    onPress: () => onSelect(date),
  });

  function confirmDate(date: string) {
    picker.close();
    onSelect(date);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('reminders.remindMe')}
      style={styles.choices}
    >
      {hasDeadline && (
        <RadioCard
          {...getRadioProps(choices[0])}
          subtitle={formatWeekdayAndDate(choices[0].date, language)}
        >
          <AppText variant="caption" color="tertiary">
            {deadlineQuote
              ? t('reminders.foundInLetter')
              : t('reminders.deadline')}
          </AppText>
          <AppText variant="label" color="secondary">
            {deadlineQuote?.before}
            <HighlightedText
              segments={[
                {
                  text: deadlineQuote?.deadline ?? formatDate(deadline),
                  isMatch: true,
                },
              ]}
            />
            {deadlineQuote?.after}
          </AppText>
        </RadioCard>
      )}
      <ListGroup>
        {choices.slice(hasDeadline ? 1 : 0).map(choice => (
          <RadioRow
            key={choice.kind}
            {...getRadioProps(choice)}
            value={formatDate(choice.date)}
          />
        ))}
        <RadioRow
          title={t('reminders.choices.custom')}
          value={isCustomDate ? formatDate(selectedDate) : undefined}
          isSelected={isCustomDate}
          onPress={picker.open}
        />
      </ListGroup>
      {picker.isOpen && (
        <DatePicker
          title={t('reminders.choices.custom')}
          value={selectedDate}
          minimumDate={addCalendarDays(getToday(), 1)}
          onConfirm={confirmDate}
          onCancel={picker.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
});
