import type { ComponentProps } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getToday } from '../../utils/dates';
import { FormDateField } from '../ui/FormFields';
import { AddressFields } from './AddressFields';
import { EARLIEST_BIRTH_DATE } from './fieldSchemas';
import { createNextKeyProps } from './inputProps';

type PersonalDetailFieldsProps = Pick<
  ComponentProps<typeof AddressFields>,
  'returnKeyProps'
>;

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
