import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { type Member, useMembers } from '../../../api/members';
import { DeletionBanner } from '../../../components/accounts/DeletionBanner';
import { AppBar } from '../../../components/ui/AppBar';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { StateMessage } from '../../../components/ui/StateMessage';
import { HandOverForm } from './HandOverForm';
import { NotPermittedMessage } from './NotPermittedMessage';

export function HandOverScreen() {
  const { t } = useTranslation();
  const membersQuery = useMembers();

  return (
    <Screen>
      <AppBar title={t('accountActions.handover.title')} />
      <QueryState query={membersQuery}>
        {members => <HandOverContent members={members} />}
      </QueryState>
    </Screen>
  );
}

interface HandOverContentProps {
  members: Member[];
}

function HandOverContent({ members }: HandOverContentProps) {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const admins = members.filter(
    ({ role, status }) => role === 'admin' && status === 'active',
  );

  if (!account.permissions.includes('hand_over_account')) {
    return (
      <NotPermittedMessage
        title={t('accountActions.handover.notPermitted.title')}
        body={t('accountActions.handover.notPermitted.body')}
      />
    );
  }
  if (account.deletionDueAt) {
    return (
      <ScrollContent>
        <DeletionBanner
          accountId={account.id}
          dueAt={account.deletionDueAt}
          canCancel
        />
        <StateMessage
          illustration="mail"
          title={t('accountActions.handover.deletionPending')}
          body={t('errors.codes.deletion_pending')}
        />
      </ScrollContent>
    );
  }
  if (admins.length === 0) {
    return (
      <ScrollContent>
        <StateMessage
          illustration="mail"
          title={t('accountActions.handover.empty.title')}
          body={t('accountActions.handover.empty.body')}
        />
      </ScrollContent>
    );
  }
  return <HandOverForm admins={admins} />;
}
