import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStartEmailChange } from '../../../api/profileChanges';
import {
  currentPasswordSchema,
  emailSchema,
} from '../../../components/forms/fieldSchemas';
import { FormPasswordField } from '../../../components/forms/FormFields';
import {
  createNextKeyProps,
  createSubmitKeyProps,
} from '../../../components/forms/inputProps';
import { EmailField } from '../../../components/forms/LoginFields';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { AppBar } from '../../../components/ui/AppBar';
import { FormContent } from '../../../components/ui/FormContent';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { Screen } from '../../../components/ui/Screen';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../../navigation/types';

const formSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function ChangeEmailScreen({
  navigation,
}: RootScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const emailChange = useStartEmailChange();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { email: '', password: '' },
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async values => {
    const challenge = await emailChange.mutateAsync(values);
    allowLeave();
    navigation.replace('ConfirmEmail', { email: values.email, challenge });
  });

  return (
    <Screen>
      <AppBar title={t('profile.email.title')} />
      <FormContent>
        <EmailField
          control={form.control}
          name="email"
          label={t('profile.email.new')}
          {...createNextKeyProps(() => form.setFocus('password'))}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('settings.password.current')}
          {...createSubmitKeyProps(submission.submitForm)}
        />
        <InlineAlert message={t('profile.email.consequence')} />
      </FormContent>
      <SubmitBar
        label={t('profile.email.sendCode')}
        note={t('profile.email.nextStep')}
        submission={submission}
      />
    </Screen>
  );
}
