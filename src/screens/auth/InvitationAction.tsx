import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Invitation, useAcceptInvitation } from '../../api/invitations';
import { useProfile } from '../../api/profile';
import { SignOutButton } from '../../components/accounts/SignOutButton';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorAlert } from '../../components/ui/ErrorAlert';
import { useSession } from '../../context/SessionContext';
import { accountSelected } from '../../store/activeAccountSlice';
import { useAppDispatch } from '../../store/hooks';
import { linkHandled } from '../../store/pendingLinkSlice';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { allowEmailWrapping } from '../../utils/emailWrapping';
import { NewLoginForm } from './NewLoginForm';

function getJoinLabel({ accountType }: Invitation, t: TFunction): string {
  return t(
    accountType === 'private'
      ? 'business.household.join.submit'
      : 'auth.invitation.submit',
  );
}

interface InvitationActionProps {
  token: string;
  invitation: Invitation;
}

/** The step that accepts `invitation`, which depends on who is signed in and who has a login. */
export function InvitationAction({ token, invitation }: InvitationActionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useSession();

  if (session) {
    return <SignedInAction token={token} invitation={invitation} />;
  }
  if (!invitation.hasLogin) {
    return (
      <NewLoginForm token={token} submitLabel={getJoinLabel(invitation, t)} />
    );
  }
  return (
    <ActionCard text={t('errors.codes.invitation_requires_sign_in')}>
      <Button
        label={t('auth.invitation.signIn')}
        onPress={() =>
          navigation.navigate('SignIn', { email: invitation.email })
        }
      />
    </ActionCard>
  );
}

function SignedInAction({ token, invitation }: InvitationActionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const acceptance = useAcceptInvitation();
  const email = useProfile().data?.email;

  function acceptInvitation() {
    acceptance.mutate(token, {
      onSuccess: account => {
        dispatch(linkHandled());
        dispatch(accountSelected(account.id));
      },
    });
  }

  if (email !== undefined && email !== invitation.email) {
    return (
      <ActionCard
        text={t('auth.invitation.otherUser', {
          email: allowEmailWrapping(email),
        })}
      >
        <SignOutButton variant="tinted" />
      </ActionCard>
    );
  }
  return (
    <ActionCard text={t('auth.invitation.existingLogin')}>
      <ErrorAlert error={acceptance.error} />
      <Button
        label={getJoinLabel(invitation, t)}
        isPending={acceptance.isPending}
        onPress={acceptInvitation}
      />
    </ActionCard>
  );
}

interface ActionCardProps {
  text: string;
  children: ReactNode;
}

function ActionCard({ text, children }: ActionCardProps) {
  const isNarrow = useIsNarrowLayout();

  return (
    <Card variant="form">
      <AppText
        variant={isNarrow ? 'label' : 'body'}
        color="secondary"
        align="center"
      >
        {text}
      </AppText>
      {children}
    </Card>
  );
}
