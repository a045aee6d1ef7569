import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type Account,
  isOwnPrivateAccount,
  isSharedWithUser,
} from '../../api/accounts';
import { AccountAvatar } from '../../components/accounts/AccountAvatar';
import { useAccountSubtitle } from '../../components/accounts/useAccountSubtitle';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { OptionCard } from '../../components/ui/OptionCard';
import { Section } from '../../components/ui/Section';
import { accountSelected } from '../../store/activeAccountSlice';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';

const AVATAR_SIZE = 48;

interface AccountSectionsProps {
  accounts: Account[];
}

/** The private, shared and business sections of the Account Picker. */
export function AccountSections({ accounts }: AccountSectionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const privateAccount = accounts.find(isOwnPrivateAccount);
  const sharedAccounts = accounts.filter(isSharedWithUser);
  const businessAccounts = accounts.filter(({ type }) => type === 'business');

  return (
    <>
      <Section title={t('accounts.types.private')}>
        {privateAccount ? (
          <AccountCard account={privateAccount} />
        ) : (
          <NewAccountCard
            label={t('accounts.addPrivate.action')}
            onPress={() => navigation.navigate('AddPrivateAccount')}
          />
        )}
      </Section>
      {sharedAccounts.length > 0 && (
        <Section title={t('business.household.sharedWithYou')}>
          {sharedAccounts.map(account => (
            <AccountCard key={account.id} account={account} />
          ))}
        </Section>
      )}
      <Section title={t('accounts.types.business')}>
        {businessAccounts.map(account => (
          <AccountCard key={account.id} account={account} />
        ))}
        <NewAccountCard
          label={t('business.create.action')}
          onPress={() => navigation.navigate('CreateBusinessAccount')}
        />
      </Section>
    </>
  );
}

interface AccountCardProps {
  account: Account;
}

function AccountCard({ account }: AccountCardProps) {
  const getSubtitle = useAccountSubtitle();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowLayout();

  return (
    <OptionCard
      title={account.name}
      subtitle={getSubtitle(account)}
      leading={
        !isNarrow && <AccountAvatar account={account} size={AVATAR_SIZE} />
      }
      onPress={() => dispatch(accountSelected(account.id))}
    />
  );
}

interface NewAccountCardProps {
  label: string;
  onPress: () => void;
}

function NewAccountCard({ label, onPress }: NewAccountCardProps) {
  const isNarrow = useIsNarrowLayout();

  return (
    <Card
      variant="dashed"
      aria-label={label}
      onPress={onPress}
      style={styles.newAccountCard}
    >
      {isNarrow ? (
        <Icon name="add" color="accent" />
      ) : (
        <IconTile icon="add" size={AVATAR_SIZE} />
      )}
      <AppText weight="semibold" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  newAccountCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
  },
  label: { flex: 1 },
});
