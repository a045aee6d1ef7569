import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../api/profile';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

interface AddressRequiredMessageProps {
  onNavigate?: () => void;
}

export function AddressRequiredMessage({
  onNavigate,
}: AddressRequiredMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAddressMissing = useProfile().data?.privateAddress === null;

  function openVerification() {
    onNavigate?.();
    navigation.navigate('AddressVerification');
  }

  return (
    <StateMessage
      illustration="mail"
      badge={{ icon: 'lock-closed', tone: 'warning' }}
      title={t('accounts.verification.required')}
      body={t('banking.addressRequired')}
    >
      <Button
        label={t(
          isAddressMissing
            ? 'business.household.address.action'
            : 'accounts.verification.enterCode',
        )}
        onPress={openVerification}
      />
    </StateMessage>
  );
}
