import { useTranslation } from 'react-i18next';

import {
  useChangeRepeat,
  useEndRepeat,
  type Repeat,
} from '../../../api/repeats';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { MutationSheet } from '../../../components/ui/MutationSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSheetCompletion } from '../../../hooks/useSheetCompletion';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';
import { RepeatDetailFields } from './RepeatDetailFields';
import { RepeatFields } from './RepeatFields';
import { toDetailValues, useRepeatForm } from './useRepeatForm';

interface ChangeRepeatSheetProps extends SheetProps {
  repeat: Repeat;
}

export function ChangeRepeatSheet({ repeat, onClose }: ChangeRepeatSheetProps) {
  const { t } = useTranslation();
  const endingSheet = useDisclosure();
  const ending = useEndRepeat(repeat.id);

  if (endingSheet.isOpen) {
    return (
      <MutationSheet
        onClose={onClose}
        icon="stop-circle-outline"
        title={t('repeats.ending.title')}
        body={t('repeats.ending.body', { name: repeat.creditorName })}
        confirmLabel={t('repeats.ending.confirm')}
        mutation={ending}
        successMessage={t('repeats.ending.done')}
      />
    );
  }
  return (
    <BottomSheet
      onClose={onClose}
      title={t('repeats.title')}
      subtitle={repeat.creditorName}
    >
      <ChangeRepeatForm
        repeat={repeat}
        onClose={onClose}
        onEnd={endingSheet.open}
      />
    </BottomSheet>
  );
}

interface ChangeRepeatFormProps extends ChangeRepeatSheetProps {
  onEnd: () => void;
}

function ChangeRepeatForm({ repeat, onClose, onEnd }: ChangeRepeatFormProps) {
  const { t } = useTranslation();
  const change = useChangeRepeat(repeat);
  const completeSheet = useSheetCompletion(onClose, t('repeats.changed'));
  const form = useRepeatForm(
    {
      interval: repeat.interval,
      nextDueDate: repeat.nextDueDate,
      endDate: repeat.endDate ?? '',
      ...toDetailValues(repeat),
    },
    repeat.currency,
  );
  const submission = useFormSubmission(form, settings =>
    change.mutateAsync(settings).then(completeSheet),
  );
  useSheetDiscardGuard(form.formState.isDirty);

  return (
    <>
      <RepeatFields form={form} dayOfMonth={repeat.dayOfMonth} />
      <Button
        variant="destructiveTinted"
        size="small"
        label={t('repeats.ending.action')}
        disabled={submission.isSubmitting}
        onPress={onEnd}
      />
      <RepeatDetailFields form={form} currency={repeat.currency} />
      <Footnote text={t('repeats.changeNote')} />
      <SubmitFooter submission={submission} label={t('common.save')} />
    </>
  );
}
