import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldBinding } from '../../../components/forms/FormFields';
import { Field } from '../../../components/ui/Field';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { TextField } from '../../../components/ui/TextField';
import { getToday, getYear } from '../../../utils/dates';
import type { DetailsFormValues } from './detailsForm';

const OTHER_YEAR = 'other';

/** Sets `taxYear` in the details form: none, one of three recent years, or a typed one. */
export function TaxYearField() {
  const { t } = useTranslation();
  const { control } = useFormContext<DetailsFormValues>();
  const binding = useFieldBinding(control, 'taxYear');
  const currentYear = getYear(getToday());
  const years = [currentYear - 2, currentYear - 1, currentYear].map(String);
  const [isTyped, setIsTyped] = useState(
    binding.value !== '' && !years.includes(binding.value),
  );

  function selectOption(value: string) {
    setIsTyped(value === OTHER_YEAR);
    if (value !== OTHER_YEAR) {
      binding.onChangeText(value);
    }
  }

  return (
    <>
      <Field label={t('details.fields.taxYear')}>
        <SegmentedControl
          label={t('details.fields.taxYear')}
          options={[
            { value: '', label: t('details.noTaxYear') },
            ...years.map(year => ({ value: year, label: year })),
            { value: OTHER_YEAR, label: t('details.otherTaxYear') },
          ]}
          value={isTyped ? OTHER_YEAR : binding.value}
          onChange={selectOption}
        />
      </Field>
      {isTyped && (
        <TextField
          {...binding}
          label={t('details.year')}
          maxLength={4}
          inputMode="numeric"
          autoComplete="off"
          returnKeyType="done"
        />
      )}
    </>
  );
}
