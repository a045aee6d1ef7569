import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Invoice } from '../../../api/invoices';
import { FormDateField } from '../../../components/forms/FormFields';
import { typography } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { formatIban, formatReference } from '../../../utils/iban';
import { formatAmount } from '../../../utils/money';
import { CurrencyField, SelectedCurrencyError } from './CurrencyField';
import { parseMoney, type InvoiceFormValues } from './invoiceFormValues';
import { InvoiceFieldRow } from './InvoiceFieldRow';
import { InvoiceTextField, useCheckWarning } from './InvoiceTextField';

interface PaymentFieldsProps {
  /** Absent in the form of a new payment. */
  invoice?: Invoice;
}

export function PaymentFields({ invoice }: PaymentFieldsProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { control, getValues } = useFormContext<InvoiceFormValues>();
  const dueDateWarningProps = useCheckWarning(invoice, 'dueDate');

  function formatTypedAmount(text: string) {
    const { amount } = parseMoney({
      amount: text,
      currency: getValues('currency'),
    });
    return amount === null ? text : formatAmount(amount);
  }

  return (
    <>
      <InvoiceFieldRow invoice={invoice} names={['creditorName']}>
        <InvoiceTextField
          invoice={invoice}
          name="creditorName"
          nextName="iban"
          autoCapitalize="words"
        />
      </InvoiceFieldRow>
      <InvoiceFieldRow invoice={invoice} names={['iban']}>
        <InvoiceTextField
          invoice={invoice}
          name="iban"
          nextName="reference"
          autoCapitalize="characters"
          formatOnBlur={formatIban}
        />
      </InvoiceFieldRow>
      <InvoiceFieldRow invoice={invoice} names={['reference']}>
        <InvoiceTextField
          invoice={invoice}
          name="reference"
          nextName="amount"
          autoCapitalize="none"
          formatOnBlur={formatReference}
          style={isNarrow && styles.compactReference}
        />
      </InvoiceFieldRow>
      <InvoiceFieldRow
        invoice={invoice}
        names={['amount', 'currency']}
        weights={[2, 1]}
      >
        <InvoiceTextField
          invoice={invoice}
          name="amount"
          nextName="dueDate"
          inputMode="decimal"
          formatOnBlur={formatTypedAmount}
        />
        <CurrencyField invoice={invoice} />
      </InvoiceFieldRow>
      <SelectedCurrencyError />
      <InvoiceFieldRow invoice={invoice} names={['dueDate']}>
        <FormDateField
          control={control}
          name="dueDate"
          label={t('invoices.fields.dueDate')}
          {...dueDateWarningProps}
        />
      </InvoiceFieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  // At the regular size, a 320 pt screen clips the last of the 27 digits.
  compactReference: { fontSize: typography.label.fontSize },
});
