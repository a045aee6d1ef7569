import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useBankAccounts } from '../../api/bankAccounts';
import { usePartners } from '../../api/partners';
import { useTags } from '../../api/tags';
import { isTransactionAccountVisible } from '../../api/transactionAccount';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { StatusPill } from '../../components/ui/StatusPill';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { formatMoney } from '../../utils/money';

const MAX_INLINE_BALANCE_LENGTH = 'CHF 9’999.99'.length;

export function ManagementSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useActiveAccount();
  const { data: bankAccounts = [] } = useBankAccounts();
  const { data: partners } = usePartners();
  const { data: tags } = useTags();
  const expiredCount = bankAccounts.filter(
    ({ status }) => status === 'expired',
  ).length;
  const balance = account.balanceChf
    ? formatMoney(account.balanceChf, 'CHF')
    : '';
  const isBalanceBelowTitle =
    useIsNarrowLayout() || balance.length > MAX_INLINE_BALANCE_LENGTH;

  return (
    <>
      {account.type === 'business' && (
        <Section title={t('accounts.types.business')}>
          <ListGroup>
            <ListRow
              icon="briefcase-outline"
              title={t('settings.manage.businessAccount')}
              onPress={() => navigation.navigate('BusinessAccount')}
            />
          </ListGroup>
        </Section>
      )}
      {account.type === 'private' && (
        <Section title={t('business.household.section')}>
          <ListGroup>
            <ListRow
              icon="people-circle-outline"
              title={t(
                account.role === 'owner'
                  ? 'business.household.share'
                  : 'business.household.shared',
              )}
              onPress={() => navigation.navigate('Household')}
            />
          </ListGroup>
        </Section>
      )}
      <Section title={t('settings.manage.title')}>
        <ListGroup>
          <ListRow
            icon="at-outline"
            title={t('postboxAddress.title')}
            onPress={() => navigation.navigate('PostboxAddress')}
          />
          <ListRow
            icon="business-outline"
            title={t('settings.manage.bankAccounts')}
            trailing={
              expiredCount > 0 && (
                <StatusPill
                  tone="warning"
                  label={t('settings.manage.expiredCount', {
                    count: expiredCount,
                  })}
                />
              )
            }
            onPress={() => navigation.navigate('BankAccounts')}
          />
          {isTransactionAccountVisible(account) && (
            <ListRow
              icon="wallet-outline"
              title={t('settings.manage.transactionAccount')}
              {...(isBalanceBelowTitle
                ? { subtitle: balance }
                : { value: balance })}
              onPress={() => navigation.navigate('TransactionAccount')}
            />
          )}
          <ListRow
            icon="people-outline"
            title={t('settings.manage.partners')}
            value={partners?.length.toString()}
            onPress={() => navigation.navigate('Partners')}
          />
          <ListRow
            icon="pricetags-outline"
            title={t('settings.manage.tags')}
            value={tags?.length.toString()}
            onPress={() => navigation.navigate('Tags')}
          />
          <ListRow
            icon="trash-bin-outline"
            title={t('settings.manage.trash')}
            onPress={() => navigation.navigate('Trash')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
