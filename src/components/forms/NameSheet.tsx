import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSheetDiscardGuard } from '../../hooks/useSheetDiscardGuard';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { requiredTextSchema } from './fieldSchemas';
import { FormTextField } from './FormFields';
import { SubmitFooter } from './SubmitFooter';

const nameSchema = z.object({ name: requiredTextSchema });

interface NameSheetProps extends SheetProps {
  title: string;
  initialName: string;
  maxLength: number;
  /** The sheet closes when the promise resolves, and shows the error when it rejects. */
  onSave: (name: string) => Promise<unknown>;
}

/** Asks for the name of a tag. */
export function NameSheet(props: NameSheetProps) {
  return (
    <BottomSheet onClose={props.onClose} title={props.title}>
      <NameForm {...props} />
    </BottomSheet>
  );
}

function NameForm({ initialName, maxLength, onSave, onClose }: NameSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: initialName },
  });
  const submission = useFormSubmission(form, ({ name }) =>
    onSave(name).then(onClose),
  );
  useSheetDiscardGuard(form.formState.isDirty);

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('postbox.nameLabel')}
        maxLength={maxLength}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitFooter submission={submission} label={t('common.save')} />
    </>
  );
}
