import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirmPasswordReset } from '../../api/auth';
import {
  codeSchema,
  newPasswordSchema,
} from '../../components/forms/fieldSchemas';
import { FormCodeField } from '../../components/forms/FormFields';
import { FormIntro } from '../../components/forms/FormIntro';
import { createSubmitKeyProps } from '../../components/forms/inputProps';
import { IntroIcon } from '../../components/forms/IntroIcon';
import { NewPasswordField } from '../../components/forms/LoginFields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { AppBar } from '../../components/ui/AppBar';
import { Card } from '../../components/ui/Card';
import { FormContent } from '../../components/ui/FormContent';
import { Screen } from '../../components/ui/Screen';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';
import { ResendCodeLink } from './ResendCodeLink';

const formSchema = z.object({
  code: codeSchema,
  newPassword: newPasswordSchema,
});

export function NewPasswordScreen({ route }: RootScreenProps<'NewPassword'>) {
  const { email, challenge } = route.params;
  const { t } = useTranslation();
  const confirmation = useConfirmPasswordReset();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { code: '', newPassword: '' },
  });
  const submission = useFormSubmission(form, values =>
    confirmation.mutateAsync({ challengeId: challenge.challengeId, ...values }),
  );

  function clearCode() {
    submission.clearError();
    form.resetField('code');
    form.setFocus('code');
  }

  return (
    <Screen>
      <AppBar variant="plain" />
      <FormContent>
        <FormIntro
          mark={<IntroIcon icon="lock-open-outline" />}
          title={t('auth.newPassword.title')}
          subtitle={t('auth.newPassword.sentTo')}
          emphasis={email}
        />
        <Card variant="form">
          <FormCodeField
            control={form.control}
            name="code"
            label={t('auth.code.label')}
            autoFocus
            onComplete={() => form.setFocus('newPassword')}
          />
          <NewPasswordField
            control={form.control}
            name="newPassword"
            {...createSubmitKeyProps(submission.submitForm)}
          />
          <SubmitButton
            label={t('auth.newPassword.submit')}
            submission={submission}
          />
          <ResendCodeLink challenge={challenge} onResent={clearCode} />
        </Card>
      </FormContent>
    </Screen>
  );
}
