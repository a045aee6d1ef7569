import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AddressFields } from '../../components/forms/AddressFields';
import { addressSchema, nameSchema } from '../../components/forms/fieldSchemas';
import { FormTextField } from '../../components/forms/FormFields';
import {
  createNextKeyProps,
  type ReturnKeyProps,
} from '../../components/forms/inputProps';

export const businessSchema = z.object({
  name: nameSchema,
  address: addressSchema,
});

interface BusinessFieldsProps {
  /** The return key of the town, which is the last field. */
  returnKeyProps: ReturnKeyProps;
}

/** The fields of `businessSchema` in the enclosing `FormProvider`. */
export function BusinessFields({ returnKeyProps }: BusinessFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus } =
    useFormContext<z.input<typeof businessSchema>>();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('business.create.name')}
        autoComplete="organization"
        autoCapitalize="words"
        autoCorrect={false}
        {...createNextKeyProps(() => setFocus('address.street'))}
      />
      <AddressFields
        streetLabel={t('business.create.address')}
        returnKeyProps={returnKeyProps}
      />
    </>
  );
}
