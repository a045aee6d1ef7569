import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PostalAddress } from '../../api/addressVerification';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from './FormFields';
import { createNextKeyProps, type ReturnKeyProps } from './inputProps';

interface AddressFieldsProps {
  streetLabel: string;
  streetHint?: string;
  /** The return key of the town, which is the last field. */
  returnKeyProps: ReturnKeyProps;
}

/** The fields of the `address` value in the enclosing `FormProvider`. */
export function AddressFields({
  streetLabel,
  streetHint,
  returnKeyProps,
}: AddressFieldsProps) {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ address: PostalAddress }>();

  return (
    <>
      <FormTextField
        control={control}
        name="address.street"
        label={streetLabel}
        hint={streetHint}
        placeholder={t('accounts.fields.street')}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        {...createNextKeyProps(() => setFocus('address.postcode'))}
      />
      <FieldRow weights={[1, 2]}>
        <FormTextField
          control={control}
          name="address.postcode"
          label={t('accounts.fields.postalCode')}
          inputMode="numeric"
          autoComplete="postal-code"
          {...createNextKeyProps(() => setFocus('address.town'))}
        />
        <FormTextField
          control={control}
          name="address.town"
          label={t('accounts.fields.town')}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          autoCapitalize="words"
          autoCorrect={false}
          {...returnKeyProps}
        />
      </FieldRow>
    </>
  );
}
