import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useBankAccounts } from '../../api/bankAccounts';
import { isTransactionAccountVisible } from '../../api/transactionAccount';
import { describeBalance } from '../../components/invoices/balanceTexts';
import { useCanManageBanks } from '../../components/invoices/useCanManageBanks';
import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { Footnote } from '../../components/ui/Footnote';
import { IconTile } from '../../components/ui/IconTile';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListPlaceholder } from '../../components/ui/ListPlaceholder';
import { ListRow } from '../../components/ui/ListRow';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { BankAccountCard } from './BankAccountCard';

export function BankAccountsScreen() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const navigation = useNavigation();
  const account = useActiveAccount();
  const canManageBanks = useCanManageBanks();
  const bankAccountsQuery = useBankAccounts();

  return (
    <Screen>
      <AppBar title={t('banking.accounts.title')} />
      <QueryState
        query={bankAccountsQuery}
        placeholder={<ListPlaceholder rowCount={2} rowHeight={128} />}
      >
        {bankAccounts => (
          <>
            <ScrollContent onRefresh={bankAccountsQuery.refetch}>
              {!canManageBanks && (
                <InlineAlert message={t('banking.accounts.readOnly')} />
              )}
              {bankAccounts.length === 0 && (
                <StateMessage
                  badge={{ icon: 'business-outline', tone: 'accent' }}
                  title={t('banking.accounts.emptyTitle')}
                  body={t('banking.accounts.emptyBody')}
                />
              )}
              {bankAccounts.map(bankAccount => (
                <BankAccountCard
                  key={bankAccount.id}
                  bankAccount={bankAccount}
                />
              ))}
              {isTransactionAccountVisible(account) && (
                <ListGroup>
                  <ListRow
                    title={t('banking.transactionAccount.title')}
                    subtitle={describeBalance(account.balanceChf, t)}
                    leading={
                      !hasLargeText && <IconTile icon="wallet-outline" />
                    }
                    onPress={() => navigation.navigate('TransactionAccount')}
                  />
                </ListGroup>
              )}
              <Footnote
                icon="shield-checkmark-outline"
                text={t('banking.accounts.privacy')}
              />
            </ScrollContent>
            {canManageBanks && (
              <ActionBar>
                <Button
                  icon="add"
                  label={t('banking.addBank.title')}
                  onPress={() => navigation.navigate('AddBank')}
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
