import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/forms/FormFields';
import { formatIban, formatReference } from '../../../utils/iban';
import type { Currency } from '../../../utils/money';
import type { RepeatForm } from './useRepeatForm';

interface RepeatDetailFieldsProps {
  form: RepeatForm;
  currency: Currency;
}

export function RepeatDetailFields({
  form,
  currency,
}: RepeatDetailFieldsProps) {
  const { t } = useTranslation();
  const commonProps = {
    control: form.control,
    autoComplete: 'off',
    autoCorrect: false,
    returnKeyType: 'done',
  } as const;

  return (
    <>
      <FormTextField
        {...commonProps}
        name="amount"
        label={t('repeats.amount', { currency })}
        inputMode="decimal"
      />
      <FormTextField
        {...commonProps}
        name="iban"
        label={t('invoices.fields.iban')}
        autoCapitalize="characters"
        formatOnBlur={formatIban}
      />
      <FormTextField
        {...commonProps}
        name="reference"
        label={t('invoices.fields.reference')}
        formatOnBlur={formatReference}
      />
      <FormTextField
        {...commonProps}
        name="message"
        label={t('invoices.fields.message')}
      />
    </>
  );
}
