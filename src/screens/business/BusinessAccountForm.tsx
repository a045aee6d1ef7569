import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateBusinessAccount } from '../../api/accounts';
import { EMPTY_ADDRESS } from '../../components/forms/fieldSchemas';
import { createSubmitKeyProps } from '../../components/forms/inputProps';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { FormContent } from '../../components/ui/FormContent';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { accountSelected } from '../../store/activeAccountSlice';
import { useAppDispatch } from '../../store/hooks';
import { BusinessFields, businessSchema } from './BusinessFields';

export function BusinessAccountForm() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const creation = useCreateBusinessAccount();
  const form = useForm({
    resolver: zodResolver(businessSchema),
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
        <BusinessFields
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
