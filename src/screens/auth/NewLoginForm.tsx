import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useJoinWithNewLogin } from '../../api/invitations';
import {
  nameSchema,
  newPasswordSchema,
} from '../../components/forms/fieldSchemas';
import {
  createNextKeyProps,
  createSubmitKeyProps,
} from '../../components/forms/inputProps';
import {
  FullNameField,
  NewPasswordField,
} from '../../components/forms/LoginFields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Card } from '../../components/ui/Card';
import { useSession } from '../../context/SessionContext';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch } from '../../store/hooks';
import { linkHandled } from '../../store/pendingLinkSlice';
import { TermsNotice } from './TermsNotice';

const formSchema = z.object({ name: nameSchema, password: newPasswordSchema });

interface NewLoginFormProps {
  token: string;
  submitLabel: string;
}

/** The invitee's short registration, which ends in the postbox of the inviting account. */
export function NewLoginForm({ token, submitLabel }: NewLoginFormProps) {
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
    await startSession({ ...session, language }, accountId);
  });

  return (
    <Card variant="form">
      <FullNameField
        control={form.control}
        name="name"
        {...createNextKeyProps(() => form.setFocus('password'))}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.invitation.password')}
        {...createSubmitKeyProps(submission.submitForm)}
      />
      <TermsNotice />
      <SubmitButton label={submitLabel} submission={submission} />
    </Card>
  );
}
