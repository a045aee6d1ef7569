import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetReminder } from '../../../api/documentReminders';
import type { DocumentDetail } from '../../../api/documents';
import { FormTextField } from '../../../components/forms/FormFields';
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
import { formatDate, getToday } from '../../../utils/dates';
import { listReminderChoices } from './reminderChoices';
import { ReminderDateChoices } from './ReminderDateChoices';

const MAX_NOTE_LENGTH = 200;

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
  const form = useForm({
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
  // The server refuses the date if the day has changed since the sheet opened.
  const error = submission.error ?? form.formState.errors.dueDate?.message;

  return (
    <>
      <ReminderDateChoices
        document={document}
        choices={choices}
        selectedDate={dueDate.value}
        onSelect={dueDate.onChange}
      />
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
        submission={{ ...submission, error }}
        icon="alarm-outline"
        label={t('reminders.remindMeOn', { date: formatDate(dueDate.value) })}
      />
    </>
  );
}
