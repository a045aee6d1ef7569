import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { IconTile } from '../../../components/ui/IconTile';
import { OptionCard } from '../../../components/ui/OptionCard';

interface EbankingOptionProps {
  onPress: () => void;
}

/** The alternative to the payment sources. Like Pay, it needs a verified address first. */
export function EbankingOption({ onPress }: EbankingOptionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { needsAddressVerification } = useActiveAccount();

  return (
    <OptionCard
      title={t('ebanking.title')}
      subtitle={t(
        needsAddressVerification ? 'ebanking.verifyFirst' : 'ebanking.subtitle',
      )}
      leading={<IconTile icon="qr-code-outline" />}
      onPress={
        needsAddressVerification
          ? () => navigation.navigate('AddressVerification')
          : onPress
      }
    />
  );
}
