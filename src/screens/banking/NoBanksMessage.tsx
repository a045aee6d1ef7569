import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';

/** Replaces the bank picker when the operator has configured no bank. */
export function NoBanksMessage() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <StateMessage
        badge={{ icon: 'business-outline', tone: 'accent' }}
        title={t('banking.addBank.noBanksTitle')}
        body={t('banking.addBank.noBanksBody', {
          action: t('ebanking.title'),
        })}
      >
        <Button
          label={t('banking.addBank.showInvoices')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Invoices' }, { pop: true })
          }
        />
      </StateMessage>
    </ScrollContent>
  );
}
