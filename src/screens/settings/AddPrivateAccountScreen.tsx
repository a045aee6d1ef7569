import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreatePrivateAccount } from '../../api/accounts';
import { PersonalDetailFields } from '../../components/accounts/PersonalDetailFields';
import {
  addressSchema,
  birthDateSchema,
  EMPTY_ADDRESS,
} from '../../components/forms/fieldSchemas';
import { createSubmitKeyProps } from '../../components/forms/inputProps';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { AppBar } from '../../components/ui/AppBar';
import { FormContent } from '../../components/ui/FormContent';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { Screen } from '../../components/ui/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';
import { accountSelected } from '../../store/activeAccountSlice';
import { useAppDispatch } from '../../store/hooks';

const formSchema = z.object({
  birthDate: birthDateSchema,
  address: addressSchema,
});

export function AddPrivateAccountScreen({
  navigation,
  route,
}: RootScreenProps<'AddPrivateAccount'>) {
  const isForSharedPostbox = route.params?.isForSharedPostbox;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const creation = useCreatePrivateAccount();
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { birthDate: '', address: EMPTY_ADDRESS },
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, async values => {
    const account = await creation.mutateAsync(values);
    if (isForSharedPostbox) {
      allowLeave();
      navigation.goBack();
    } else {
      dispatch(accountSelected(account.id));
    }
  });

  return (
    <Screen>
      <AppBar
        title={t(
          isForSharedPostbox
            ? 'business.household.address.action'
            : 'accounts.addPrivate.title',
        )}
      />
      <FormContent>
        <FormProvider {...form}>
          <PersonalDetailFields
            returnKeyProps={createSubmitKeyProps(submission.submitForm)}
          />
        </FormProvider>
        <InlineAlert
          icon="lock-closed"
          message={t(
            isForSharedPostbox
              ? 'business.household.address.ownPostbox'
              : 'accounts.addPrivate.intro',
          )}
        />
      </FormContent>
      <SubmitBar
        label={t('auth.register.submit')}
        note={t('accounts.verification.nextStep')}
        submission={submission}
      />
    </Screen>
  );
}
