import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateBusinessAccount } from '../../api/accounts';
import { AddressFields } from '../../components/forms/AddressFields';
import {
  addressSchema,
  EMPTY_ADDRESS,
  nameSchema,
} from '../../components/forms/fieldSchemas';
import { FormTextField } from '../../components/forms/FormFields';
import {
  createNextKeyProps,
  createSubmitKeyProps,
} from '../../components/forms/inputProps';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { FormContent } from '../../components/ui/FormContent';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { accountSelected } from '../../store/activeAccountSlice';
import { useAppDispatch } from '../../store/hooks';

const formSchema = z.object({ name: nameSchema, address: addressSchema });

export function BusinessAccountForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const creation = useCreateBusinessAccount();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { name: '', address: EMPTY_ADDRESS },
  });
  const submission = useFormSubmission(form, async values => {
    const account = await creation.mutateAsync(values);
    dispatch(accountSelected(account.id));
  });

  useDiscardGuard(form.formState.isDirty);

  return (
    <FormProvider {...form}>
      <FormContent>
        <FormTextField
          control={form.control}
          name="name"
          label={t('business.create.name')}
          autoComplete="organization"
          autoCapitalize="words"
          autoCorrect={false}
          {...createNextKeyProps(() => form.setFocus('address.street'))}
        />
        <AddressFields
          streetLabel={t('business.create.address')}
          returnKeyProps={createSubmitKeyProps(submission.submitForm)}
        />
        <InlineAlert message={t('business.create.starterPlan')} />
      </FormContent>
      <SubmitBar
        label={t('auth.register.submit')}
        note={t('business.create.nextStep')}
        submission={submission}
      />
    </FormProvider>
  );
}
