import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useTopUpInstructions } from '../../api/transactionAccount';
import { radii, sizes, spacing } from '../../theme/tokens';
import { BottomSheet, type SheetProps } from '../ui/BottomSheet';
import { LoadingPlaceholder, PlaceholderBlock } from '../ui/LoadingPlaceholder';
import { QueryError } from '../ui/QueryError';
import { AddressRequiredMessage } from './AddressRequiredMessage';
import { QR_FRAME_SIZE, TopUpDetails } from './TopUpDetails';

export function TopUpSheet({ onClose }: SheetProps) {
  const { t } = useTranslation();
  const { needsAddressVerification } = useActiveAccount();

  return (
    <BottomSheet
      onClose={onClose}
      title={t('banking.topUp.title')}
      subtitle={t('banking.topUp.subtitle')}
    >
      {needsAddressVerification ? (
        <AddressRequiredMessage onNavigate={onClose} />
      ) : (
        <TopUpContent />
      )}
    </BottomSheet>
  );
}

function TopUpContent() {
  const { data: instructions, error, refetch } = useTopUpInstructions();

  if (instructions) {
    return <TopUpDetails instructions={instructions} />;
  }
  if (error) {
    return <QueryError error={error} onRetry={refetch} />;
  }
  return (
    <LoadingPlaceholder style={styles.placeholder}>
      <PlaceholderBlock
        width={QR_FRAME_SIZE}
        height={QR_FRAME_SIZE}
        radius={radii.lg}
      />
      <PlaceholderBlock width={QR_FRAME_SIZE} height={12} />
      <PlaceholderBlock height={160} radius={radii.md} />
      <PlaceholderBlock height={64} radius={radii.md} />
      <PlaceholderBlock height={sizes.button} radius={radii.md} />
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', gap: spacing.md, padding: 0 },
});
