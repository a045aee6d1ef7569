import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';

export function AddressRequiredMessage({
  onNavigate,
}: {
  onNavigate?: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openVerification() {
    onNavigate?.();
    navigation.navigate('AddressVerification');
  }

  return (
    <StateMessage
      illustration="mail"
      badge={{ icon: 'lock-closed', tone: 'warning' }}
      title={t('banking.addressRequired.title')}
      body={t('banking.addressRequired.body')}
    >
      <Button
        label={t('banking.addressRequired.action')}
        onPress={openVerification}
      />
    </StateMessage>
  );
}
