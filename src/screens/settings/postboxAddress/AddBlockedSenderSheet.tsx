import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBlockSender } from '../../../api/postboxAddress';
import { emailSchema } from '../../../components/forms/fieldSchemas';
import { FormTextField } from '../../../components/forms/FormFields';
import { EMAIL_INPUT_PROPS } from '../../../components/forms/inputProps';
import { SubmitFooter } from '../../../components/forms/SubmitFooter';
import {
  BottomSheet,
  type SheetProps,
} from '../../../components/ui/BottomSheet';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useSheetCompletion } from '../../../hooks/useSheetCompletion';
import { useSheetDiscardGuard } from '../../../hooks/useSheetDiscardGuard';

const senderSchema = z.object({ address: emailSchema });

export function AddBlockedSenderSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      onClose={onClose}
      title={t('postboxAddress.blocking.action')}
      subtitle={t('postboxAddress.blocking.effect')}
    >
      <BlockedSenderForm onClose={onClose} />
    </BottomSheet>
  );
}

function BlockedSenderForm({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const blocking = useBlockSender();
  const completeSheet = useSheetCompletion(
    onClose,
    t('postboxAddress.blocking.done'),
  );
  const form = useForm({
    resolver: zodResolver(senderSchema),
    mode: 'onTouched',
    defaultValues: { address: '' },
  });
  const submission = useFormSubmission(form, ({ address }) =>
    blocking.mutateAsync(address).then(completeSheet),
  );
  useSheetDiscardGuard(form.formState.isDirty);

  return (
    <>
      <FormTextField
        control={form.control}
        name="address"
        label={t('postboxAddress.blocking.addressLabel')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitFooter
        submission={submission}
        icon="ban-outline"
        label={t('postboxAddress.blocking.action')}
      />
    </>
  );
}
