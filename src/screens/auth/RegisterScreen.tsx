import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRegister } from '../../api/auth';
import { PersonalDetailFields } from '../../components/accounts/PersonalDetailFields';
import {
  addressSchema,
  birthDateSchema,
  emailSchema,
  EMPTY_ADDRESS,
  nameSchema,
  newPasswordSchema,
} from '../../components/forms/fieldSchemas';
import {
  createNextKeyProps,
  createSubmitKeyProps,
} from '../../components/forms/inputProps';
import {
  EmailField,
  FullNameField,
  NewPasswordField,
} from '../../components/forms/LoginFields';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { AppBar } from '../../components/ui/AppBar';
import { FormContent } from '../../components/ui/FormContent';
import { Screen } from '../../components/ui/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLanguage } from '../../hooks/useLanguage';
import type { RootScreenProps } from '../../navigation/types';
import { TermsNotice } from './TermsNotice';

const formSchema = z.object({
  name: nameSchema,
  birthDate: birthDateSchema,
  address: addressSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function RegisterScreen({ navigation }: RootScreenProps<'Register'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const registration = useRegister();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: {
      name: '',
      birthDate: '',
      address: EMPTY_ADDRESS,
      email: '',
      password: '',
    },
  });
  const submission = useFormSubmission(form, async values => {
    const challenge = await registration.mutateAsync({ ...values, language });
    navigation.navigate('SignInCode', {
      purpose: 'register',
      email: values.email,
      challenge,
    });
  });

  useDiscardGuard(form.formState.isDirty);

  return (
    <Screen>
      <AppBar title={t('auth.register.title')} />
      <FormContent>
        <FullNameField
          control={form.control}
          name="name"
          {...createNextKeyProps(() => form.setFocus('birthDate'))}
        />
        <FormProvider {...form}>
          <PersonalDetailFields
            returnKeyProps={createNextKeyProps(() => form.setFocus('email'))}
          />
        </FormProvider>
        <EmailField
          control={form.control}
          name="email"
          textContentType="username"
          {...createNextKeyProps(() => form.setFocus('password'))}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('accounts.fields.password')}
          {...createSubmitKeyProps(submission.submitForm)}
        />
        <TermsNotice />
      </FormContent>
      <SubmitBar
        label={t('auth.register.submit')}
        note={t('auth.register.nextStep')}
        submission={submission}
      />
    </Screen>
  );
}
