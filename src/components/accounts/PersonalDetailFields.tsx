import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getToday } from '../../utils/dates';
import { AddressFields } from '../forms/AddressFields';
import { EARLIEST_BIRTH_DATE } from '../forms/fieldSchemas';
import { FormDateField } from '../forms/FormFields';
import { createNextKeyProps, type ReturnKeyProps } from '../forms/inputProps';

interface PersonalDetailFieldsProps {
  returnKeyProps: ReturnKeyProps;
}

/** The `birthDate` and `address` fields that a private account requires. */
export function PersonalDetailFields({
  returnKeyProps,
}: PersonalDetailFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{
    birthDate: string;
    address: { street: string };
  }>();

  return (
    <>
      <FormDateField
        control={control}
        name="birthDate"
        label={t('accounts.fields.birthDate')}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={getToday()}
        autoComplete="birthdate-full"
        {...createNextKeyProps(() => setFocus('address.street'))}
      />
      <AddressFields
        streetLabel={t('accounts.fields.privateAddress')}
        streetHint={t('accounts.fields.privateAddressHint')}
        returnKeyProps={returnKeyProps}
      />
    </>
  );
}
