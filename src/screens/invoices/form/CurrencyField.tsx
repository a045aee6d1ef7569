import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '../../../api/invoices';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { ListGroup } from '../../../components/ui/ListGroup';
import { RadioRow } from '../../../components/ui/RadioRow';
import { SelectField } from '../../../components/ui/SelectField';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Currency } from '../../../utils/money';
import { CURRENCIES, type InvoiceFormValues } from './invoiceFormValues';
import { useCheckWarning } from './InvoiceTextField';

interface CurrencyFieldProps {
  invoice?: Invoice;
}

export function CurrencyField({ invoice }: CurrencyFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<InvoiceFormValues, 'currency'>({
    name: 'currency',
  });
  const { warning } = useCheckWarning(invoice, 'currency');
  const sheet = useDisclosure();
  const label = t('invoices.fields.currency');

  function selectCurrency(currency: Currency) {
    field.onChange(currency);
    sheet.close();
  }

  return (
    <>
      <SelectField
        label={label}
        value={field.value}
        warning={warning && t('invoices.form.checkCurrency')}
        warningPosition="icon"
        error={field.value ? undefined : fieldState.error?.message}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet onClose={sheet.close} title={label}>
          <ListGroup role="radiogroup" aria-label={label}>
            {CURRENCIES.map(currency => (
              <RadioRow
                key={currency}
                title={currency}
                subtitle={t(`invoices.currencies.${currency}`)}
                isSelected={currency === field.value}
                onPress={() => selectCurrency(currency)}
              />
            ))}
          </ListGroup>
        </BottomSheet>
      )}
    </>
  );
}

/** The error of a selected currency, which is too long for the column of `CurrencyField`. */
export function SelectedCurrencyError() {
  const currency = useWatch<InvoiceFormValues>({ name: 'currency' });
  const { errors } = useFormState<InvoiceFormValues>({ name: 'currency' });
  return currency ? <FieldMessage error={errors.currency?.message} /> : null;
}
