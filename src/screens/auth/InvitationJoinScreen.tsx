import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Invitation, useInvitation } from '../../api/invitations';
import { describeRights } from '../../components/accounts/accountTexts';
import { FormIntro } from '../../components/forms/FormIntro';
import { FormPlaceholder } from '../../components/forms/FormPlaceholder';
import { useIntroMarkSize } from '../../components/forms/IntroIcon';
import { AppBar } from '../../components/ui/AppBar';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { FormContent } from '../../components/ui/FormContent';
import { InlineAlert } from '../../components/ui/InlineAlert';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StateMessage } from '../../components/ui/StateMessage';
import { StatusPill } from '../../components/ui/StatusPill';
import { useSession } from '../../context/SessionContext';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { linkHandled } from '../../store/pendingLinkSlice';
import { spacing } from '../../theme/tokens';
import { allowEmailWrapping } from '../../utils/emailWrapping';
import { InvitationAction } from './InvitationAction';

const UNUSABLE_STATES = [
  {
    code: 'invitation_expired',
    badge: { icon: 'time-outline', tone: 'warning' },
  },
  { code: 'invitation_used', badge: { icon: 'checkmark', tone: 'success' } },
  { code: 'invitation_revoked', badge: { icon: 'close', tone: 'danger' } },
  {
    code: 'invitation_not_found',
    badge: { icon: 'unlink-outline', tone: 'danger' },
  },
] as const;

export function InvitationJoinScreen({
  navigation,
  route,
}: RootScreenProps<'InvitationJoin'>) {
  const { token } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { session } = useSession();
  const query = useInvitation(token);
  const unusableState = UNUSABLE_STATES.find(
    ({ code }) => code === query.error?.code,
  );

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(linkHandled())),
    [navigation, dispatch],
  );

  return (
    <Screen>
      <AppBar variant="plain" backIcon="close" />
      {unusableState ? (
        <ScrollContent>
          <StateMessage
            illustration="mail"
            badge={unusableState.badge}
            title={t(`errors.codes.${unusableState.code}`)}
            body={t(`auth.invitation.nextSteps.${unusableState.code}`)}
          >
            {unusableState.code === 'invitation_used' && !session ? (
              <Button
                label={t('auth.signIn.submit')}
                onPress={() => navigation.popTo('SignIn')}
              />
            ) : (
              <Button
                label={t('common.continue')}
                variant="tinted"
                onPress={navigation.goBack}
              />
            )}
          </StateMessage>
        </ScrollContent>
      ) : (
        <QueryState query={query} placeholder={<FormPlaceholder />}>
          {invitation => (
            <FormContent>
              <InvitationIntro invitation={invitation} />
              <InvitationAction token={token} invitation={invitation} />
              <InlineAlert
                tone="success"
                icon="shield-checkmark-outline"
                message={t(
                  invitation.accountType === 'private'
                    ? 'business.household.join.addressNote'
                    : 'auth.invitation.noAddressCheck',
                )}
              />
            </FormContent>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

interface InvitationIntroProps {
  invitation: Invitation;
}

function InvitationIntro({ invitation }: InvitationIntroProps) {
  const { t } = useTranslation();
  const markSize = useIntroMarkSize();
  const isHousehold = invitation.accountType === 'private';

  return (
    <FormIntro
      mark={
        <Avatar
          name={invitation.accountName}
          shape={isHousehold ? 'circle' : 'square'}
          size={markSize}
        />
      }
      title={t(
        isHousehold ? 'business.household.join.title' : 'auth.invitation.title',
        { name: invitation.accountName },
      )}
      subtitle={t(
        isHousehold
          ? 'business.household.join.subtitle'
          : 'auth.invitation.subtitle',
      )}
    >
      <View style={styles.pills}>
        <StatusPill
          tone="accent"
          icon="person"
          label={t('auth.invitation.role', {
            role: t(`common.roles.${invitation.role}`),
          })}
        />
        {invitation.access !== 'full' && (
          <StatusPill
            tone="accent"
            icon="eye"
            label={describeRights(invitation, t)}
          />
        )}
        <StatusPill label={allowEmailWrapping(invitation.email)} isMultiline />
      </View>
    </FormIntro>
  );
}

const styles = StyleSheet.create({
  pills: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
