import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import { useStartRepeat, type RepeatInterval } from '../../../api/repeats';
import { joinDetails } from '../../../components/documents/documentStatus';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import { describeAmount } from '../../../components/invoices/invoiceTexts';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSheetCompletion } from '../../../hooks/useSheetCompletion';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';
import { getToday } from '../../../utils/dates';
import { getDayOfMonth, suggestNextDueDate } from './repeatDates';
import { RepeatFields, RepeatNotice } from './RepeatFields';
import { toDetailValues, useRepeatForm } from './useRepeatForm';

interface StartRepeatSheetProps extends SheetProps {
  invoice: Invoice;
}

export function StartRepeatSheet(props: StartRepeatSheetProps) {
  const { t } = useTranslation();
  const { invoice, onClose } = props;

  return (
    <BottomSheet
      onClose={onClose}
      title={t('repeats.title')}
      subtitle={joinDetails(invoice.creditorName, describeAmount(invoice, t))}
    >
      <StartRepeatForm {...props} />
    </BottomSheet>
  );
}

function StartRepeatForm({ invoice, onClose }: StartRepeatSheetProps) {
  const { t } = useTranslation();
  const startDate = invoice.dueDate ?? invoice.statusDate ?? getToday();
  const start = useStartRepeat(invoice.id);
  const completeSheet = useSheetCompletion(onClose, t('repeats.started'));
  const form = useRepeatForm(
    {
      interval: 'monthly',
      nextDueDate: suggestNextDueDate(startDate, 'monthly'),
      endDate: '',
      ...toDetailValues(invoice),
    },
    invoice.currency ?? 'CHF',
  );
  const submission = useFormSubmission(
    form,
    ({ interval, nextDueDate, endDate }) =>
      start.mutateAsync({ interval, nextDueDate, endDate }).then(completeSheet),
  );
  const { dirtyFields } = form.formState;
  useSheetDiscardGuard(Boolean(dirtyFields.nextDueDate || dirtyFields.endDate));

  function suggestDate(interval: RepeatInterval) {
    if (!dirtyFields.nextDueDate) {
      form.resetField('nextDueDate', {
        defaultValue: suggestNextDueDate(startDate, interval),
      });
    }
  }

  return (
    <>
      <RepeatFields
        form={form}
        dayOfMonth={getDayOfMonth(startDate)}
        onIntervalChange={suggestDate}
      />
      <RepeatNotice />
      <SubmitFooter
        submission={submission}
        icon="repeat"
        label={t(`repeats.start.${form.watch('interval')}`)}
      />
    </>
  );
}
