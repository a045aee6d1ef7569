import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { useBlockedSenders } from '../../../api/postboxAddress';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/ui/LoadingPlaceholder';
import { RetryAlert } from '../../../components/ui/RetryAlert';
import { Section } from '../../../components/ui/Section';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { radii } from '../../../theme/tokens';
import { AddBlockedSenderSheet } from './AddBlockedSenderSheet';
import {
  BLOCKED_SENDER_ROW_HEIGHT,
  BlockedSenderRow,
} from './BlockedSenderRow';

export function BlockedSenderSection() {
  const { t } = useTranslation();
  const canBlock = useActiveAccount().permissions.includes('block_senders');
  const sheet = useDisclosure();

  return (
    <Section
      title={t('postboxAddress.blocking.title')}
      action={
        canBlock
          ? { label: t('postboxAddress.blocking.add'), onPress: sheet.open }
          : undefined
      }
    >
      <BlockedSenderList canUnblock={canBlock} />
      {sheet.isOpen && <AddBlockedSenderSheet onClose={sheet.close} />}
    </Section>
  );
}

interface BlockedSenderListProps {
  canUnblock: boolean;
}

function BlockedSenderList({ canUnblock }: BlockedSenderListProps) {
  const { t } = useTranslation();
  const { data: senders, error, refetch } = useBlockedSenders();

  if (senders) {
    return (
      <ListGroup>
        {senders.map(({ address }) => (
          <BlockedSenderRow
            key={address}
            address={address}
            canUnblock={canUnblock}
          />
        ))}
        {senders.length === 0 && (
          <ListRow
            icon="ban-outline"
            title={t('postboxAddress.blocking.empty')}
            subtitle={t('postboxAddress.blocking.effect')}
          />
        )}
      </ListGroup>
    );
  }
  if (error) {
    return <RetryAlert error={error} onRetry={refetch} />;
  }
  return (
    <LoadingPlaceholder style={styles.placeholder}>
      <PlaceholderBlock
        width="100%"
        height={BLOCKED_SENDER_ROW_HEIGHT}
        radius={radii.md}
      />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: 0 },
});
