import { useTranslation } from 'react-i18next';

import { useSetReminder } from '../../../api/documentReminders';
import type { DocumentDetail } from '../../../api/documents';
import { getReminderState } from '../../../api/documentViews';
import { joinDetails } from '../../../components/documents/documentStatus';
import { IconButton } from '../../../components/ui/IconButton';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { useToast } from '../../../context/ToastContext';
import { formatDate, getToday } from '../../../utils/dates';
import { isDeadlineAhead } from './reminderChoices';

interface ReminderNoticeProps {
  document: DocumentDetail;
  onEdit: () => void;
}

/** Shows the user's reminder on `document`, or offers one for its deadline. */
export function ReminderNotice({ document, onEdit }: ReminderNoticeProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const { mutateAsync: setReminder, isPending } = useSetReminder(document.id);
  const { reminder, deadline } = document;
  const state = getReminderState(document);

  if (!reminder || !state) {
    return (
      isDeadlineAhead(deadline, getToday()) && (
        <ListGroup>
          <ListRow
            icon="alarm-outline"
            title={t('reminders.remindMe')}
            subtitle={t('reminders.deadlineOn', { date: formatDate(deadline) })}
            onPress={onEdit}
          />
        </ListGroup>
      )
    );
  }

  const { dueDate, note, repeatsYearly, lastDueDate } = reminder;
  const undoAction = {
    label: t('common.undo'),
    onPress: () =>
      setReminder({ dueDate, note, repeatsYearly }).catch(showErrorToast),
  };

  function removeReminder() {
    setReminder(null).then(
      () =>
        showToast(
          t('reminders.removed'),
          dueDate > getToday() ? undoAction : undefined,
        ),
      showErrorToast,
    );
  }

  return (
    <ListGroup>
      <ListRow
        icon={state === 'due' ? 'alarm' : 'alarm-outline'}
        title={
          state === 'due' && lastDueDate
            ? t('reminders.remindedOn', { date: formatDate(lastDueDate) })
            : t('reminders.reminderOn', { date: formatDate(dueDate) })
        }
        subtitle={joinDetails(
          note,
          repeatsYearly ? t('reminders.everyYear') : null,
        )}
        hasChevron={false}
        onPress={onEdit}
        action={
          <IconButton
            icon="close"
            iconSize={20}
            color="tertiary"
            label={t('reminders.remove')}
            isPending={isPending}
            onPress={removeReminder}
          />
        }
      />
    </ListGroup>
  );
}
