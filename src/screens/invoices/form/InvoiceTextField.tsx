import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { FormTextField } from '../../../components/forms/FormFields';
import { createNextKeyProps } from '../../../components/forms/inputProps';
import type { LabeledControlProps } from '../../../components/ui/Field';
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

/** Returns the warning props of a field that extraction marked as uncertain, until the user edits it. */
export function useCheckWarning(
  invoice: Invoice | undefined,
  name: InvoiceFieldName,
): Pick<LabeledControlProps, 'warning' | 'warningPosition'> {
  const { t } = useTranslation();
  const value = useWatch<InvoiceFormValues>({ name });
  const isMarked = invoice?.fieldsToCheck.includes(name);

  if (!invoice || !isMarked || value !== toFormValues(invoice)[name]) {
    return {};
  }
  // A value's page excerpt follows its field directly.
  return value === ''
    ? { warning: t('invoices.form.notFound') }
    : { warning: t('bills.check.field'), warningPosition: 'label' };
}

export function InvoiceTextField({
  invoice,
  name,
  nextName,
  ...fieldProps
}: InvoiceTextFieldProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<InvoiceFormValues>();
  const warningProps = useCheckWarning(invoice, name);

  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`invoices.fields.${name}`)}
      {...warningProps}
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      {...(nextName && createNextKeyProps(() => setFocus(nextName)))}
      {...fieldProps}
    />
  );
}
