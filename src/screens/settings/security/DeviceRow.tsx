import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type DeviceSession, useRevokeSession } from '../../../api/sessions';
import { ListRow } from '../../../components/ui/ListRow';
import { joinLabels } from '../../../components/ui/RowText';
import { StatusPill } from '../../../components/ui/StatusPill';
import { TextLink } from '../../../components/ui/TextLink';
import { useToast } from '../../../context/ToastContext';
import { spacing } from '../../../theme/tokens';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';
import { formatDate } from '../../../utils/dates';

const ICONS = { app: 'phone-portrait-outline', web: 'laptop-outline' } as const;

function getDeviceTitle(
  t: TFunction,
  { kind, deviceName, browserName }: DeviceSession,
): string {
  if (browserName && deviceName) {
    return t('security.devices.browserOnSystem', {
      browser: browserName,
      system: deviceName,
    });
  }
  return browserName ?? deviceName ?? t(`security.devices.unnamed.${kind}`);
}

interface DeviceRowProps {
  session: DeviceSession;
}

export function DeviceRow({ session }: DeviceRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { showToast, showErrorToast } = useToast();
  const revocation = useRevokeSession(session.id);
  const title = getDeviceTitle(t, session);
  const icon = isNarrow ? undefined : ICONS[session.kind];
  const signOutLabel = t('security.devices.signOut');

  function revokeSession() {
    revocation
      .mutateAsync()
      .then(() => showToast(t('security.devices.signedOut')), showErrorToast);
  }

  if (session.isCurrent) {
    return (
      <ListRow
        icon={icon}
        title={title}
        subtitle={t('security.devices.activeNow')}
        trailing={
          <StatusPill tone="success" label={t('security.devices.current')} />
        }
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={t('security.devices.lastUsed', {
        date: formatDate(session.lastUsedAt),
      })}
      action={
        <TextLink
          label={signOutLabel}
          aria-label={joinLabels(signOutLabel, title)}
          disabled={revocation.isPending}
          onPress={revokeSession}
          style={styles.link}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  link: { marginRight: -spacing.xs },
});
