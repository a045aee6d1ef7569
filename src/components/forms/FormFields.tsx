import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { CodeField, type CodeFieldProps } from '../ui/CodeField';
import { DateField, type DateFieldProps } from '../ui/DateField';
import { PasswordField } from '../ui/PasswordField';
import { TextField, type TextFieldProps } from '../ui/TextField';

/** The props that `useFieldBinding` supplies. */
type BoundPropName = 'value' | 'onChange' | 'onChangeText' | 'ref';

interface FieldBindingProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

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

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends
    Omit<TextFieldProps, BoundPropName>,
    FieldBindingProps<Values, Output> {
  formatOnBlur?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatOnBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const binding = useFieldBinding(control, name);

  function handleBlur() {
    if (formatOnBlur) {
      binding.onChangeText(formatOnBlur(binding.value));
    }
    binding.onBlur();
  }

  return <TextField {...binding} onBlur={handleBlur} {...fieldProps} />;
}

interface FormPasswordFieldProps<Values extends FieldValues, Output>
  extends
    Omit<TextFieldProps, BoundPropName>,
    FieldBindingProps<Values, Output> {}

export function FormPasswordField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormPasswordFieldProps<Values, Output>) {
  const binding = useFieldBinding(control, name);
  return <PasswordField {...binding} {...fieldProps} />;
}

interface FormCodeFieldProps<Values extends FieldValues, Output>
  extends
    Omit<CodeFieldProps, BoundPropName>,
    FieldBindingProps<Values, Output> {}

export function FormCodeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormCodeFieldProps<Values, Output>) {
  const binding = useFieldBinding(control, name);
  return <CodeField {...binding} {...fieldProps} />;
}

interface FormDateFieldProps<Values extends FieldValues, Output>
  extends
    Omit<DateFieldProps, BoundPropName>,
    FieldBindingProps<Values, Output> {}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormDateFieldProps<Values, Output>) {
  const { onChangeText, ...binding } = useFieldBinding(control, name);
  return <DateField {...binding} onChange={onChangeText} {...fieldProps} />;
}
