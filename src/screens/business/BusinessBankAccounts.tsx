import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useBankAccounts } from '../../api/bankAccounts';
import { BankAccountRow } from '../../components/invoices/BankAccountRow';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { PlaceholderBlock } from '../../components/ui/LoadingPlaceholder';
import { RetryAlert } from '../../components/ui/RetryAlert';
import { Section } from '../../components/ui/Section';
import { radii } from '../../theme/tokens';

export function BusinessBankAccounts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useActiveAccount().permissions.includes(
    'manage_bank_accounts',
  );
  const manageAction = {
    label: t('business.bankAccounts.manage'),
    onPress: () => navigation.navigate('BankAccounts'),
  };

  return (
    <Section
      title={t('business.bankAccounts.title')}
      action={canManage ? manageAction : undefined}
    >
      <BankAccountList />
    </Section>
  );
}

function BankAccountList() {
  const { t } = useTranslation();
  const { data: bankAccounts, error, refetch } = useBankAccounts();

  if (bankAccounts) {
    return (
      <ListGroup>
        {bankAccounts.map(bankAccount => (
          <BankAccountRow key={bankAccount.id} bankAccount={bankAccount} />
        ))}
        {bankAccounts.length === 0 && (
          <ListRow
            icon="business-outline"
            title={t('business.bankAccounts.empty')}
          />
        )}
      </ListGroup>
    );
  }
  if (error) {
    return <RetryAlert error={error} onRetry={refetch} />;
  }
  return <PlaceholderBlock height={62} radius={radii.md} />;
}
