import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { FormPasswordField, FormTextField } from './FormFields';
import { EMAIL_INPUT_PROPS, type ReturnKeyProps } from './inputProps';

interface LoginFieldProps<Values extends FieldValues>
  extends
    ReturnKeyProps,
    Pick<TextInputProps, 'autoComplete' | 'textContentType'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label?: string;
}

export function FullNameField<Values extends FieldValues>(
  props: LoginFieldProps<Values>,
) {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('accounts.fields.name')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: LoginFieldProps<Values>,
) {
  const { t } = useTranslation();

  return (
    <FormTextField
      label={t('accounts.fields.email')}
      {...EMAIL_INPUT_PROPS}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: LoginFieldProps<Values>,
) {
  const { t } = useTranslation();

  return (
    <FormPasswordField
      label={t('accounts.fields.newPassword')}
      hint={t('accounts.fields.passwordHint')}
      autoComplete="new-password"
      passwordRules="minlength: 10; maxlength: 128;"
      {...props}
    />
  );
}
