import { useState } from 'react';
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
import { ActionBar } from '../../components/ui/ActionBar';
import { AppBar } from '../../components/ui/AppBar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListGroupPlaceholder } from '../../components/ui/ListGroupPlaceholder';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Section } from '../../components/ui/Section';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/tokens';
import { BusinessBankAccounts } from './BusinessBankAccounts';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';

export function BusinessAccountScreen() {
  const { t } = useTranslation();
  const canManageMembers =
    useActiveAccount().permissions.includes('manage_members');
  const membersQuery = useMembers();
  const invalidateAfterEvent = useInvalidateAfterEvent();
  const inviteSheet = useDisclosure();
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  const selectedMember = membersQuery.data?.find(
    ({ id, canManage }) => canManage && id === selectedMemberId,
  );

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
              <Section title={t('business.members.title')}>
                <ListGroup>
                  {members.map(member => (
                    <MemberRow
                      key={member.id}
                      member={member}
                      reservesChevronSpace={members.some(
                        ({ canManage }) => canManage,
                      )}
                      onPress={
                        member.canManage
                          ? () => setSelectedMemberId(member.id)
                          : undefined
                      }
                    />
                  ))}
                </ListGroup>
              </Section>
              <BusinessBankAccounts />
            </ScrollContent>
            {canManageMembers && (
              <ActionBar>
                <Button
                  label={t('business.invite.title')}
                  icon="person-add-outline"
                  onPress={inviteSheet.open}
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryState>
      {inviteSheet.isOpen && <InviteSheet onClose={inviteSheet.close} />}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedMemberId(null)}
        />
      )}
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
