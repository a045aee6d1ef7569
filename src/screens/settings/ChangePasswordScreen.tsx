import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useChangePassword } from '../../api/profile';
import {
  currentPasswordSchema,
  newPasswordSchema,
} from '../../components/forms/fieldSchemas';
import { FormPasswordField } from '../../components/forms/FormFields';
import {
  createNextKeyProps,
  createSubmitKeyProps,
} from '../../components/forms/inputProps';
import { NewPasswordField } from '../../components/forms/LoginFields';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { AppBar } from '../../components/ui/AppBar';
import { FormContent } from '../../components/ui/FormContent';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';

const formSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const passwordChange = useChangePassword();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async values => {
    await passwordChange.mutateAsync(values);
    showToast(t('settings.password.changed'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen>
      <AppBar title={t('settings.password.title')} />
      <FormContent>
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          {...createNextKeyProps(() => form.setFocus('newPassword'))}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          {...createSubmitKeyProps(submission.submitForm)}
        />
      </FormContent>
      <SubmitBar
        label={t('common.save')}
        note={t('settings.password.otherDevices')}
        submission={submission}
      />
    </Screen>
  );
}
