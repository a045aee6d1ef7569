import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useJoinWithNewLogin } from '../../api/invitations';
import {
  nameSchema,
  newPasswordSchema,
} from '../../components/accounts/fieldSchemas';
import {
  createNextKeyProps,
  createSubmitKeyProps,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../components/accounts/inputProps';
import { SubmitButton } from '../../components/accounts/SubmitButton';
import { Card } from '../../components/ui/Card';
import {
  FormPasswordField,
  FormTextField,
} from '../../components/ui/FormFields';
import { useSession } from '../../context/SessionContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../store/hooks';
import { linkHandled } from '../../store/pendingLinkSlice';

const formSchema = z.object({ name: nameSchema, password: newPasswordSchema });

/** The invitee's short registration, which ends in the postbox of the inviting account. */
export function NewLoginForm({ token }: { token: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const { startSession } = useSession();
  const join = useJoinWithNewLogin();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { name: '', password: '' },
  });
  const submission = useFormSubmission(form, async values => {
    const { accountId, ...session } = await join.mutateAsync({
      ...values,
      token,
      language,
    });
    dispatch(linkHandled());
    await startSession(session, accountId);
  });

  return (
    <Card variant="form">
      <FormTextField
        control={form.control}
        name="name"
        label={t('accounts.fields.name')}
        {...NAME_INPUT_PROPS}
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.invitation.password')}
        hint={t('accounts.fields.passwordHint')}
        {...NEW_PASSWORD_INPUT_PROPS}
        {...createSubmitKeyProps(submission.submitForm)}
      />
      <SubmitButton
        label={t('auth.invitation.submit')}
        submission={submission}
      />
    </Card>
  );
}
