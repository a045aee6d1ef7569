import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSetReminder } from '../../../api/documentReminders';
import type { DocumentDetail } from '../../../api/documents';
import {
  FormDateField,
  FormTextField,
} from '../../../components/forms/FormFields';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { ListGroup } from '../../../components/ui/ListGroup';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';
import { createValidationMessage } from '../../../i18n/validationMessage';
import {
  addCalendarDays,
  formatDate,
  getToday,
  parseTypedDate,
} from '../../../utils/dates';
import { listReminderChoices } from './reminderChoices';
import { ReminderDateChoices } from './ReminderDateChoices';

const MAX_NOTE_LENGTH = 200;

const reminderSchema = z.object({
  dueDate: z.iso
    .date(createValidationMessage('reminders.invalidDate'))
    .refine(
      date => date > getToday(),
      createValidationMessage('errors.fields.date_not_in_future'),
    ),
  note: z.string(),
  repeatsYearly: z.boolean(),
});

interface ReminderSheetProps extends SheetProps {
  document: DocumentDetail;
}

export function ReminderSheet(props: ReminderSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={props.onClose}
      title={t('reminders.remindMe')}
      subtitle={props.document.title}
    >
      <ReminderForm {...props} />
    </BottomSheet>
  );
}

function ReminderForm({ document, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { reminder } = document;
  const today = getToday();
  const choices = listReminderChoices(document.deadline, today);
  const initialDate =
    reminder && reminder.dueDate > today ? reminder.dueDate : choices[0].date;
  const [isCustomDate, setIsCustomDate] = useState(
    choices.every(({ date }) => date !== initialDate),
  );
  const form = useForm({
    resolver: zodResolver(reminderSchema),
    defaultValues: {
      dueDate: initialDate,
      note: reminder?.note ?? '',
      repeatsYearly: reminder?.repeatsYearly ?? false,
    },
  });
  const { control } = form;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const repeatsYearly = useController({ control, name: 'repeatsYearly' }).field;
  const setReminder = useSetReminder(document.id);
  const submission = useFormSubmission(form, async values => {
    await setReminder.mutateAsync(values);
    onClose();
    showToast(t('reminders.saved', { date: formatDate(values.dueDate) }));
  });
  useSheetDiscardGuard(form.formState.dirtyFields.note === true);
  const validDate = parseTypedDate(dueDate.value);

  function selectDate(date: string | null) {
    setIsCustomDate(date === null);
    dueDate.onChange(date ?? dueDate.value);
  }

  return (
    <>
      <ReminderDateChoices
        document={document}
        choices={choices}
        selectedDate={isCustomDate ? null : dueDate.value}
        onSelect={selectDate}
      />
      {/* A choice is refused if the day has changed since the sheet opened. */}
      {(isCustomDate || form.formState.errors.dueDate) && (
        <FormDateField
          control={control}
          name="dueDate"
          label={t('reminders.date')}
          minimumDate={addCalendarDays(today, 1)}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('reminders.note')}
        maxLength={MAX_NOTE_LENGTH}
        autoComplete="off"
        returnKeyType="done"
      />
      <ListGroup>
        <SwitchRow
          title={t('reminders.everyYear')}
          value={repeatsYearly.value}
          onValueChange={repeatsYearly.onChange}
        />
      </ListGroup>
      <SubmitFooter
        submission={submission}
        icon="alarm-outline"
        label={
          validDate
            ? t('reminders.remindMeOn', { date: formatDate(validDate) })
            : t('reminders.remindMe')
        }
      />
    </>
  );
}
