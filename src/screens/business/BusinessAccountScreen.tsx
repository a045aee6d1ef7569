import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useInvalidateAfterEvent } from '../../api/invalidation';
import { useMembers } from '../../api/members';
import { AccountAvatar } from '../../components/accounts/AccountAvatar';
import {
  NAME_BLOCK_AVATAR_SIZE,
  NameBlock,
} from '../../components/accounts/NameBlock';
import { AppBar } from '../../components/ui/AppBar';
import { Card } from '../../components/ui/Card';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroupPlaceholder } from '../../components/ui/ListGroupPlaceholder';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useHasPermission } from '../../hooks/useHasPermission';
import { spacing } from '../../theme/tokens';
import { BusinessBankAccounts } from './BusinessBankAccounts';
import { InviteBar } from './InviteBar';
import { MemberSection } from './MemberSection';

export function BusinessAccountScreen() {
  const { t } = useTranslation();
  const canManageMembers = useHasPermission('manage_members');
  const membersQuery = useMembers();
  const invalidateAfterEvent = useInvalidateAfterEvent();

  return (
    <Screen>
      <AppBar title={t('business.title')} />
      <QueryState
        query={membersQuery}
        placeholder={<BusinessAccountPlaceholder />}
      >
        {members => (
          <>
            <ScrollContent
              onRefresh={() =>
                invalidateAfterEvent('member_changed', 'bank_account_changed')
              }
            >
              <BusinessCard />
              {!canManageMembers && (
                <InlineAlert message={t('business.readOnly')} />
              )}
              <MemberSection members={members} />
              <BusinessBankAccounts />
            </ScrollContent>
            {canManageMembers && <InviteBar />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function BusinessCard() {
  const { t } = useTranslation();
  const account = useActiveAccount();

  return (
    <Card>
      <NameBlock
        avatar={
          <AccountAvatar account={account} size={NAME_BLOCK_AVATAR_SIZE} />
        }
        name={account.name}
        detail={t(`business.summary.${account.role}`, {
          plan: t(`common.plans.${account.plan}`),
        })}
      />
    </Card>
  );
}

function BusinessAccountPlaceholder() {
  return (
    <LoadingPlaceholder>
      <Card style={styles.placeholderCard}>
        <PlaceholderBlock width="70%" height={28} />
        <PlaceholderBlock width="50%" height={16} />
      </Card>
      <ListGroupPlaceholder rowCount={3} />
      <ListGroupPlaceholder rowCount={1} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholderCard: { gap: spacing.row },
});
