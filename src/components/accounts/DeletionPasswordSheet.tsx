import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getDeletionScope, useRequestDeletion } from '../../api/deletion';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';
import { currentPasswordSchema } from '../forms/fieldSchemas';
import { FormPasswordField } from '../forms/FormFields';
import { SubmitFooter } from '../forms/SubmitFooter';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

const formSchema = z.object({ password: currentPasswordSchema });

interface DeletionPasswordSheetProps extends SheetProps {
  title: string;
  formattedDueDate: string;
  /** Null deletes only the user's login. */
  accountId: string | null;
  includesLogin: boolean;
}

/** The second step of `DeletionSheet`, which sends the request. */
export function DeletionPasswordSheet(props: DeletionPasswordSheetProps) {
  const { t } = useTranslation();
  const scope = getDeletionScope(props.accountId, props.includesLogin);

  return (
    <BottomSheet
      onClose={props.onClose}
      title={props.title}
      subtitle={t(`accounts.deletion.dueDate.${scope}`, {
        date: props.formattedDueDate,
      })}
    >
      <DeletionPasswordForm {...props} />
    </BottomSheet>
  );
}

function DeletionPasswordForm({
  accountId,
  includesLogin,
  onClose,
}: DeletionPasswordSheetProps) {
  const { t } = useTranslation();
  const completeSheet = useSheetCompletion(
    onClose,
    t('accounts.deletion.requested'),
  );
  const request = useRequestDeletion(accountId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const submission = useFormSubmission(form, ({ password }) =>
    request.mutateAsync({ password, includesLogin }).then(completeSheet),
  );

  return (
    <>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('accounts.deletion.password')}
        autoFocus
        returnKeyType="done"
      />
      <SubmitFooter
        label={t('accounts.deletion.confirm')}
        variant="destructive"
        submission={submission}
      >
        <Button
          label={t('accounts.deletion.keep')}
          variant="outlined"
          onPress={onClose}
        />
      </SubmitFooter>
    </>
  );
}
