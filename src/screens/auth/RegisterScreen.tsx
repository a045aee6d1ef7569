import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRegister } from '../../api/auth';
import {
  addressSchema,
  birthDateSchema,
  emailSchema,
  EMPTY_ADDRESS,
  nameSchema,
  newPasswordSchema,
} from '../../components/accounts/fieldSchemas';
import {
  createNextKeyProps,
  createSubmitKeyProps,
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../components/accounts/inputProps';
import { PersonalDetailFields } from '../../components/accounts/PersonalDetailFields';
import { SubmitBar } from '../../components/accounts/SubmitBar';
import { AppBar } from '../../components/ui/AppBar';
import { FormContent } from '../../components/ui/FormContent';
import {
  FormPasswordField,
  FormTextField,
} from '../../components/ui/FormFields';
import { Screen } from '../../components/ui/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useLanguage } from '../../hooks/useLanguage';
import type { RootScreenProps } from '../../navigation/types';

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
        <FormTextField
          control={form.control}
          name="name"
          label={t('accounts.fields.name')}
          {...NAME_INPUT_PROPS}
          {...createNextKeyProps(() => form.setFocus('birthDate'))}
        />
        <FormProvider {...form}>
          <PersonalDetailFields
            returnKeyProps={createNextKeyProps(() => form.setFocus('email'))}
          />
        </FormProvider>
        <FormTextField
          control={form.control}
          name="email"
          label={t('accounts.fields.email')}
          textContentType="username"
          {...EMAIL_INPUT_PROPS}
          {...createNextKeyProps(() => form.setFocus('password'))}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('accounts.fields.password')}
          hint={t('accounts.fields.passwordHint')}
          {...NEW_PASSWORD_INPUT_PROPS}
          {...createSubmitKeyProps(submission.submitForm)}
        />
      </FormContent>
      <SubmitBar
        label={t('auth.register.submit')}
        note={t('auth.register.nextStep')}
        submission={submission}
      />
    </Screen>
  );
}
