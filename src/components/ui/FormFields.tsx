import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { CodeField, type CodeFieldProps } from './CodeField';
import { DateField, type DateFieldProps } from './DateField';
import { PasswordField } from './PasswordField';
import { TextField, type TextFieldProps } from './TextField';

type BoundProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'ref'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** Returns the props that connect a field with a string value to react-hook-form. */
export function useFieldBinding<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;

  return {
    ref: field.ref,
    value,
    onChangeText: (text: string) => field.onChange(text),
    onBlur: field.onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatOnBlur,
  ...fieldProps
}: BoundProps<TextFieldProps, Values, Output> & {
  formatOnBlur?: (text: string) => string;
}) {
  const binding = useFieldBinding(control, name);

  function handleBlur() {
    if (formatOnBlur) {
      binding.onChangeText(formatOnBlur(binding.value));
    }
    binding.onBlur();
  }

  return <TextField {...binding} onBlur={handleBlur} {...fieldProps} />;
}

export function FormPasswordField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<TextFieldProps, Values, Output>) {
  const binding = useFieldBinding(control, name);
  return <PasswordField {...binding} {...fieldProps} />;
}

export function FormCodeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<CodeFieldProps, Values, Output>) {
  const binding = useFieldBinding(control, name);
  return <CodeField {...binding} {...fieldProps} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: BoundProps<DateFieldProps, Values, Output>) {
  const { onChangeText, ...binding } = useFieldBinding(control, name);
  return <DateField {...binding} onChange={onChangeText} {...fieldProps} />;
}
