import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isOwnPrivateAccount, useAccounts } from '../../../api/accounts';
import { useProfile } from '../../../api/profile';
import { useChangeName } from '../../../api/profileChanges';
import { RedirectingChangeAlert } from '../../../components/accounts/RedirectingChangeAlert';
import { nameSchema } from '../../../components/forms/fieldSchemas';
import { FullNameField } from '../../../components/forms/LoginFields';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { AppBar } from '../../../components/ui/AppBar';
import { FormContent } from '../../../components/ui/FormContent';
import { InlineAlert } from '../../../components/ui/InlineAlert';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { useToast } from '../../../context/ToastContext';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormSubmission } from '../../../hooks/useFormSubmission';

const formSchema = z.object({ name: nameSchema });

export function ChangeNameScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfile();

  return (
    <Screen>
      <AppBar title={t('profile.name.title')} />
      <QueryState query={profileQuery}>
        {profile => <NameForm initialName={profile.name} />}
      </QueryState>
    </Screen>
  );
}

interface NameFormProps {
  initialName: string;
}

function NameForm({ initialName }: NameFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const nameChange = useChangeName();
  const privateAccount = useAccounts().data?.find(isOwnPrivateAccount);
  const form = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onTouched',
    defaultValues: { name: initialName },
  });
  const { isDirty } = form.formState;
  const allowLeave = useDiscardGuard(isDirty);
  const submission = useFormSubmission(form, async ({ name }) => {
    await nameChange.mutateAsync(name);
    showToast(t('profile.name.changed'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <>
      <FormContent>
        <FullNameField
          control={form.control}
          name="name"
          returnKeyType="done"
        />
        {privateAccount && (
          <>
            <InlineAlert
              title={t('profile.name.verification.title')}
              message={t('profile.name.verification.message')}
            />
            <RedirectingChangeAlert status={privateAccount.redirectStatus} />
          </>
        )}
      </FormContent>
      <SubmitBar
        label={t('common.save')}
        note={t('profile.postboxAddressStays')}
        // A failed request may have replaced the initial name.
        disabled={!isDirty && nameChange.isIdle}
        submission={submission}
      />
    </>
  );
}
