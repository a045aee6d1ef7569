import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRequestPasswordReset } from '../../api/auth';
import { emailSchema } from '../../components/forms/fieldSchemas';
import { FormIntro } from '../../components/forms/FormIntro';
import { createSubmitKeyProps } from '../../components/forms/inputProps';
import { IntroIcon } from '../../components/forms/IntroIcon';
import { EmailField } from '../../components/forms/LoginFields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { AppBar } from '../../components/ui/AppBar';
import { Card } from '../../components/ui/Card';
import { FormContent } from '../../components/ui/FormContent';
import { Screen } from '../../components/ui/Screen';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';

const formSchema = z.object({ email: emailSchema });

export function PasswordResetScreen({
  navigation,
  route,
}: RootScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const resetRequest = useRequestPasswordReset();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: route.params,
  });
  const submission = useFormSubmission(form, async ({ email }) => {
    const challenge = await resetRequest.mutateAsync(email);
    navigation.navigate('NewPassword', { email, challenge });
  });

  return (
    <Screen>
      <AppBar variant="plain" />
      <FormContent>
        <FormIntro
          mark={<IntroIcon icon="key-outline" />}
          title={t('auth.passwordReset.title')}
          subtitle={t('auth.passwordReset.subtitle')}
        />
        <Card variant="form">
          <EmailField
            control={form.control}
            name="email"
            {...createSubmitKeyProps(submission.submitForm)}
          />
          <SubmitButton
            label={t('auth.passwordReset.submit')}
            submission={submission}
          />
        </Card>
      </FormContent>
    </Screen>
  );
}
