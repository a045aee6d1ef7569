import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccounts, isOwnPrivateAccount } from '../../api/accounts';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useProfile } from '../../api/profile';
import { DeletionSheet } from '../../components/accounts/DeletionSheet';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { StatusPill } from '../../components/ui/StatusPill';
import { useDisclosure } from '../../hooks/useDisclosure';
import { DataDownloadSheet } from './DataDownloadSheet';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useActiveAccount();
  const { data: profile } = useProfile();
  const privateAccount = useAccounts().data?.find(isOwnPrivateAccount);
  const keepsPrivateAccount = !!privateAccount && !privateAccount.deletionDueAt;
  const dataDownload = useDisclosure();
  const accountDeletion = useDisclosure();
  const loginDeletion = useDisclosure();

  return (
    <Section title={t('settings.data.title')}>
      <ListGroup>
        {privateAccount ? (
          <ListRow
            icon="home-outline"
            title={t('settings.data.privateAddress')}
            trailing={
              privateAccount.needsAddressVerification ? (
                <StatusPill
                  tone="warning"
                  label={t('settings.data.unverified')}
                />
              ) : (
                <StatusPill
                  tone="success"
                  label={t('settings.data.verified')}
                />
              )
            }
            onPress={() => navigation.navigate('AddressVerification')}
          />
        ) : (
          <ListRow
            icon="home-outline"
            title={t('accounts.addPrivate.action')}
            onPress={() => navigation.navigate('AddPrivateAccount')}
          />
        )}
        <ListRow
          icon="download-outline"
          title={t('legal.download.title')}
          onPress={dataDownload.open}
        />
        {account.permissions.includes('delete_account') &&
          !account.deletionDueAt && (
            <ListRow
              icon="trash-outline"
              title={t(`settings.data.deleteAccount.${account.type}`)}
              isDestructive
              onPress={accountDeletion.open}
            />
          )}
        {!keepsPrivateAccount && !profile?.deletionDueAt && (
          <ListRow
            icon="person-remove-outline"
            title={t('settings.data.deleteLogin')}
            isDestructive
            onPress={loginDeletion.open}
          />
        )}
      </ListGroup>
      {dataDownload.isOpen && (
        <DataDownloadSheet onClose={dataDownload.close} />
      )}
      {accountDeletion.isOpen && (
        <DeletionSheet onClose={accountDeletion.close} account={account} />
      )}
      {loginDeletion.isOpen && (
        <DeletionSheet onClose={loginDeletion.close} account={null} />
      )}
    </Section>
  );
}
