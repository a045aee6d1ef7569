import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRevokeOtherSessions, useSessions } from '../../../api/sessions';
import type { SheetProps } from '../../../components/ui/BottomSheet';
import { Button } from '../../../components/ui/Button';
import { Footnote } from '../../../components/ui/Footnote';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListGroupPlaceholder } from '../../../components/ui/ListGroupPlaceholder';
import { LoadingPlaceholder } from '../../../components/ui/LoadingPlaceholder';
import { MutationSheet } from '../../../components/ui/MutationSheet';
import { RetryAlert } from '../../../components/ui/RetryAlert';
import { Section } from '../../../components/ui/Section';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { DeviceRow } from './DeviceRow';

export function DeviceSection() {
  const { t } = useTranslation();
  const { data: sessions, error, refetch } = useSessions();
  const sheet = useDisclosure();
  const hasOtherDevices = sessions?.some(({ isCurrent }) => !isCurrent);
  // OfflineIndicator already explains a refetch that failed offline.
  const showsError = error && (!sessions || error.code !== 'offline');

  if (!sessions && !error) {
    return (
      <LoadingPlaceholder style={styles.placeholder}>
        <ListGroupPlaceholder rowCount={2} />
      </LoadingPlaceholder>
    );
  }
  return (
    <>
      <Section title={t('security.devices.title')}>
        {showsError && <RetryAlert error={error} onRetry={refetch} />}
        {sessions && (
          <ListGroup>
            {sessions.map(session => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </ListGroup>
        )}
      </Section>
      {hasOtherDevices && (
        <>
          <Button
            label={t('security.devices.others.action')}
            icon="log-out-outline"
            variant="outlined"
            onPress={sheet.open}
          />
          <Footnote text={t('security.devices.advice')} />
        </>
      )}
      {sheet.isOpen && <SignOutOthersSheet onClose={sheet.close} />}
    </>
  );
}

function SignOutOthersSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const revocation = useRevokeOtherSessions();

  return (
    <MutationSheet
      onClose={onClose}
      icon="log-out-outline"
      title={t('security.devices.others.title')}
      body={t('security.devices.others.body')}
      confirmLabel={t('security.devices.others.confirm')}
      mutation={revocation}
      successMessage={t('security.devices.others.done')}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: 0 },
});
