import type { TextInputProps } from 'react-native';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const satisfies TextInputProps;

export const NEW_PASSWORD_INPUT_PROPS = {
  autoComplete: 'new-password',
  passwordRules: 'minlength: 10; maxlength: 128;',
} as const satisfies TextInputProps;

/** Returns the props of a return key that calls `focusNextField` and keeps the keyboard open. */
export function createNextKeyProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}

export function createSubmitKeyProps(submitForm: () => void) {
  return { returnKeyType: 'go', onSubmitEditing: submitForm } as const;
}
