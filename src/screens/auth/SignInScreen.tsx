import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useSignIn } from '../../api/auth';
import { Logo } from '../../assets/Logo';
import {
  currentPasswordSchema,
  emailSchema,
} from '../../components/forms/fieldSchemas';
import { FormPasswordField } from '../../components/forms/FormFields';
import { FormIntro } from '../../components/forms/FormIntro';
import {
  createNextKeyProps,
  createSubmitKeyProps,
} from '../../components/forms/inputProps';
import { useIntroMarkSize } from '../../components/forms/IntroIcon';
import { EmailField } from '../../components/forms/LoginFields';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { AppBar } from '../../components/ui/AppBar';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FormContent } from '../../components/ui/FormContent';
import { Screen } from '../../components/ui/Screen';
import { TextLink } from '../../components/ui/TextLink';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { InvitationLinkSheet } from './InvitationLinkSheet';

const formSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const markSize = useIntroMarkSize();
  const signIn = useSignIn();
  const invitationSheet = useDisclosure();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { email: route.params?.email ?? '', password: '' },
  });
  const submission = useFormSubmission(form, async credentials => {
    const challenge = await signIn.mutateAsync(credentials);
    navigation.navigate('SignInCode', {
      purpose: 'sign-in',
      email: credentials.email,
      challenge,
    });
  });

  return (
    <Screen>
      <AppBar variant="plain" />
      <FormContent>
        <FormIntro
          mark={<Logo shape="circle" size={markSize} />}
          title={t('auth.signIn.title')}
          subtitle={t('auth.signIn.subtitle')}
        />
        <Card variant="form">
          <EmailField
            control={form.control}
            name="email"
            textContentType="username"
            {...createNextKeyProps(() => form.setFocus('password'))}
          />
          <FormPasswordField
            control={form.control}
            name="password"
            label={t('accounts.fields.password')}
            {...createSubmitKeyProps(submission.submitForm)}
          />
          <SubmitButton
            label={t('auth.signIn.submit')}
            submission={submission}
          />
          <TextLink
            label={t('auth.signIn.resetPassword')}
            onPress={() =>
              navigation.navigate('PasswordReset', {
                email: form.getValues('email'),
              })
            }
          />
        </Card>
        <View style={styles.registration}>
          <AppText variant="label" color="tertiary">
            {t('auth.signIn.noLogin')}
          </AppText>
          <TextLink
            label={t('auth.register.title')}
            onPress={() => navigation.navigate('Register')}
          />
        </View>
        <View style={styles.footer}>
          <TextLink
            label={t('auth.invitationLink.title')}
            icon="link-outline"
            onPress={invitationSheet.open}
          />
        </View>
      </FormContent>
      {invitationSheet.isOpen && (
        <InvitationLinkSheet onClose={invitationSheet.close} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  registration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
  footer: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
  },
});
