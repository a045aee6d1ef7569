import { useTranslation } from 'react-i18next';
import { useMembers } from '../../api/members';
import { AppBar } from '../../components/ui/AppBar';
import { Footnote } from '../../components/ui/Footnote';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { ListGroupPlaceholder } from '../../components/ui/ListGroupPlaceholder';
import { LoadingPlaceholder } from '../../components/ui/LoadingPlaceholder';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useHasPermission } from '../../hooks/useHasPermission';
import { InviteBar } from './InviteBar';
import { MemberSection } from './MemberSection';

/** The owner and four others, invitations included. The server enforces it. */
const MAX_MEMBER_COUNT = 5;

/** The people who share a private account. */
export function HouseholdScreen() {
  const { t } = useTranslation();
  const isOwner = useHasPermission('manage_members');
  const membersQuery = useMembers();
  const isFull = (membersQuery.data?.length ?? 0) >= MAX_MEMBER_COUNT;

  return (
    <Screen>
      <AppBar
        title={t(
          isOwner ? 'business.household.share' : 'business.household.shared',
        )}
      />
      <QueryState
        query={membersQuery}
        placeholder={
          <LoadingPlaceholder>
            <ListGroupPlaceholder rowCount={2} />
          </LoadingPlaceholder>
        }
      >
        {members => (
          <>
            <ScrollContent onRefresh={membersQuery.refetch}>
              <InlineAlert
                icon="people"
                message={t(
                  isOwner
                    ? 'business.household.intro'
                    : 'business.household.ownerOnly',
                )}
              />
              <MemberSection members={members} />
              {isOwner && isFull && (
                <Footnote text={t('business.household.full')} />
              )}
            </ScrollContent>
            {isOwner && <InviteBar disabled={isFull} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
