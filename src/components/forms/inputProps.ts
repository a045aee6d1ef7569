import type { TextInputProps } from 'react-native';

export type ReturnKeyProps = Pick<
  TextInputProps,
  'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
>;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const satisfies TextInputProps;

/** Returns the props of a return key that calls `focusNextField` and keeps the keyboard open. */
export function createNextKeyProps(focusNextField: () => void): ReturnKeyProps {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  };
}

export function createSubmitKeyProps(submitForm: () => void): ReturnKeyProps {
  return { returnKeyType: 'go', onSubmitEditing: submitForm };
}
