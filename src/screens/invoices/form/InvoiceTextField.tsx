import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { FormTextField } from '../../../components/forms/FormFields';
import { createNextKeyProps } from '../../../components/forms/inputProps';
import {
  toFormValues,
  type InvoiceFieldName,
  type InvoiceFormValues,
} from './invoiceFormValues';

interface InvoiceTextFieldProps extends Pick<
  TextInputProps,
  'autoCapitalize' | 'inputMode' | 'style'
> {
  invoice?: Invoice;
  name: InvoiceFieldName;
  /** The field that the return key focuses. */
  nextName?: InvoiceFieldName;
  hint?: string;
  formatOnBlur?: (text: string) => string;
}

/** Returns the warning of a field that extraction marked as uncertain, until the user edits it. */
export function useCheckWarning(
  invoice: Invoice | undefined,
  name: InvoiceFieldName,
): string | undefined {
  const { t } = useTranslation();
  const value = useWatch<InvoiceFormValues>({ name });
  const isMarked = invoice?.needsCheck && invoice.fieldsToCheck.includes(name);

  if (!isMarked || value !== toFormValues(invoice)[name]) {
    return undefined;
  }
  return t(
    value === ''
      ? 'invoices.form.notFound'
      : 'invoices.form.compareWithOriginal',
  );
}

export function InvoiceTextField({
  invoice,
  name,
  nextName,
  ...fieldProps
}: InvoiceTextFieldProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<InvoiceFormValues>();
  const warning = useCheckWarning(invoice, name);

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`invoices.fields.${name}`)}
      warning={warning}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...(nextName && createNextKeyProps(() => setFocus(nextName)))}
      {...fieldProps}
    />
  );
}
