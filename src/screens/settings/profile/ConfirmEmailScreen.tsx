import { useTranslation } from 'react-i18next';
import { useConfirmEmailChange } from '../../../api/profileChanges';
import { useToast } from '../../../context/ToastContext';
import type { RootScreenProps } from '../../../navigation/types';
import { MailCodeScreen } from '../../auth/MailCodeScreen';

export function ConfirmEmailScreen({
  navigation,
  route,
}: RootScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const confirmation = useConfirmEmailChange();

  return (
    <MailCodeScreen
      title={t('profile.email.confirm')}
      email={route.params.email}
      challenge={route.params.challenge}
      onSubmit={async values => {
        await confirmation.mutateAsync(values);
        showToast(t('profile.email.changed'));
        navigation.goBack();
      }}
    />
  );
}
