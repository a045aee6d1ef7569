import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccounts, isOwnPrivateAccount } from '../../api/accounts';
import { useChangeAddress } from '../../api/addressVerification';
import { useProfile } from '../../api/profile';
import { AddressFields } from '../../components/forms/AddressFields';
import { addressSchema } from '../../components/forms/fieldSchemas';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { AppBar } from '../../components/ui/AppBar';
import { FormContent } from '../../components/ui/FormContent';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { Screen } from '../../components/ui/Screen';
import { useToast } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import type { RootScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';

const formSchema = z.object({ address: addressSchema });

export function ChangeAddressScreen({
  navigation,
  route,
}: RootScreenProps<'ChangeAddress'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const addressChange = useChangeAddress();
  const nextLetterAt = useProfile().data?.nextLetterAt;
  const redirectStatus =
    useAccounts().data?.find(isOwnPrivateAccount)?.redirectStatus ?? 'off';
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: route.params,
  });
  const { isDirty } = form.formState;
  const allowLeave = useDiscardGuard(isDirty);
  const submission = useFormSubmission(form, async ({ address }) => {
    await addressChange.mutateAsync(address);
    showToast(t('accounts.changeAddress.saved'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Screen>
      <AppBar title={t('accounts.changeAddress.title')} />
      <FormContent>
        {redirectStatus !== 'off' && (
          <InlineAlert
            tone="warning"
            title={t(
              `accounts.changeAddress.redirecting.${redirectStatus}.title`,
            )}
            message={t(
              `accounts.changeAddress.redirecting.${redirectStatus}.message`,
            )}
          />
        )}
        <FormProvider {...form}>
          <AddressFields
            streetLabel={t('accounts.fields.privateAddress')}
            returnKeyProps={{ returnKeyType: 'done' }}
          />
        </FormProvider>
        <InlineAlert message={t('accounts.changeAddress.consequence')} />
      </FormContent>
      <SubmitBar
        label={t('common.save')}
        note={
          nextLetterAt
            ? t('accounts.verification.postponedLetter', {
                date: formatDate(nextLetterAt),
              })
            : t('accounts.verification.nextStep')
        }
        // A failed request may have replaced the initial address.
        disabled={!isDirty && addressChange.isIdle}
        submission={submission}
      />
    </Screen>
  );
}
