import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profile';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import type { RootScreenProps } from '../../navigation/types';
import { BusinessAccountForm } from './BusinessAccountForm';

export function CreateBusinessAccountScreen({
  navigation,
}: RootScreenProps<'CreateBusinessAccount'>) {
  const { t } = useTranslation();
  const profileQuery = useProfile();

  return (
    <Screen>
      <AppBar title={t('business.create.title')} />
      <QueryState query={profileQuery}>
        {profile =>
          profile.addressVerified ? (
            <BusinessAccountForm />
          ) : (
            <ScrollContent>
              <StateMessage
                illustration="mail"
                badge={{ icon: 'lock-closed', tone: 'warning' }}
                title={t('accounts.verification.required')}
                body={t('business.create.needsVerification')}
              >
                {profile.privateAddress ? (
                  <Button
                    label={t('accounts.verification.enterCode')}
                    onPress={() => navigation.navigate('AddressVerification')}
                  />
                ) : (
                  <Button
                    label={t('accounts.addPrivate.action')}
                    onPress={() => navigation.navigate('AddPrivateAccount')}
                  />
                )}
              </StateMessage>
            </ScrollContent>
          )
        }
      </QueryState>
    </Screen>
  );
}
