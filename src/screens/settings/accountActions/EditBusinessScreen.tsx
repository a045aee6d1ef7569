import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateBusiness } from '../../../api/accountChanges';
import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { RedirectingChangeAlert } from '../../../components/accounts/RedirectingChangeAlert';
import { EMPTY_ADDRESS } from '../../../components/forms/fieldSchemas';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { AppBar } from '../../../components/ui/AppBar';
import { FormContent } from '../../../components/ui/FormContent';
import { Screen } from '../../../components/ui/Screen';
import { useToast } from '../../../context/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useHasPermission } from '../../../hooks/useHasPermission';
import { BusinessFields, businessSchema } from '../../business/BusinessFields';
import { NotPermittedMessage } from './NotPermittedMessage';

export function EditBusinessScreen() {
  const { t } = useTranslation();
  const canEdit = useHasPermission('edit_account');

  return (
    <Screen>
      <AppBar title={t('accountActions.edit.title')} />
      {canEdit ? (
        <EditBusinessForm />
      ) : (
        <NotPermittedMessage
          title={t('accountActions.edit.notPermitted.title')}
          body={t('accountActions.edit.notPermitted.body')}
        />
      )}
    </Screen>
  );
}

function EditBusinessForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const account = useActiveAccount();
  const update = useUpdateBusiness();
  const form = useForm({
    resolver: zodResolver(businessSchema),
    mode: 'onTouched',
    defaultValues: {
      name: account.name,
      address: account.businessAddress ?? EMPTY_ADDRESS,
    },
  });
  const { isDirty } = form.formState;
  const allowLeave = useDiscardGuard(isDirty);
  // A failed request may have replaced the initial values, so the next one sends both.
  const isChanged = (name: 'name' | 'address') =>
    update.isError || form.getFieldState(name).isDirty;
  const submission = useFormSubmission(form, async ({ name, address }) => {
    await update.mutateAsync({
      ...(isChanged('name') && { name }),
      ...(isChanged('address') && { address }),
    });
    showToast(t('accountActions.edit.saved'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <FormProvider {...form}>
      <FormContent>
        <RedirectingChangeAlert status={account.redirectStatus} />
        <BusinessFields returnKeyProps={{ returnKeyType: 'done' }} />
      </FormContent>
      <SubmitBar
        label={t('common.save')}
        note={t('profile.postboxAddressStays')}
        disabled={!isDirty && update.isIdle}
        submission={submission}
      />
    </FormProvider>
  );
}
