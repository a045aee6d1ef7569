import { useTranslation } from 'react-i18next';
import {
  usePendingNotificationChange,
  useProfile,
  useUpdateNotifications,
} from '../../api/profile';
import { AppBar } from '../../components/ui/AppBar';
import { AppText } from '../../components/ui/AppText';
import { Footnote } from '../../components/ui/Footnote';
import { ListGroup } from '../../components/ui/ListGroup';
import { QueryState } from '../../components/ui/QueryState';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../context/ToastContext';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { allowEmailWrapping } from '../../utils/emailWrapping';
import { PhoneNotificationAlert } from './PhoneNotificationAlert';

const NOTIFICATIONS = [
  { kind: 'newMail', icon: 'mail-unread-outline' },
  { kind: 'documentForwarded', icon: 'arrow-redo-outline' },
  { kind: 'documentReminder', icon: 'alarm-outline' },
  { kind: 'invoiceDue', icon: 'receipt-outline' },
  { kind: 'paymentFailed', icon: 'alert-circle-outline' },
  { kind: 'paymentOverdue', icon: 'hourglass-outline' },
  { kind: 'consentExpiring', icon: 'business-outline' },
] as const;

export function NotificationsScreen() {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { showErrorToast } = useToast();
  const profileQuery = useProfile();
  const update = useUpdateNotifications(showErrorToast);
  const pendingChange = usePendingNotificationChange();

  return (
    <Screen>
      <AppBar title={t('settings.notifications.title')} />
      <QueryState query={profileQuery}>
        {profile => (
          <ScrollContent>
            <PhoneNotificationAlert />
            <AppText color="secondary">
              {t('settings.notifications.intro', {
                email: allowEmailWrapping(profile.email),
              })}
            </AppText>
            <ListGroup>
              {NOTIFICATIONS.map(({ kind, icon }) => (
                <SwitchRow
                  key={kind}
                  icon={isNarrow ? undefined : icon}
                  title={t(`settings.notifications.kinds.${kind}.title`)}
                  subtitle={t(`settings.notifications.kinds.${kind}.subtitle`)}
                  value={pendingChange[kind] ?? profile.notifications[kind]}
                  onValueChange={isEnabled =>
                    update.mutate({ [kind]: isEnabled })
                  }
                />
              ))}
            </ListGroup>
            <Footnote
              icon="lock-closed"
              text={t('settings.notifications.privacy')}
            />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
