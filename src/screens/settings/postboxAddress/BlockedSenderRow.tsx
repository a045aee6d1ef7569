import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnblockSender } from '../../../api/postboxAddress';
import { EmailText } from '../../../components/ui/EmailText';
import { joinLabels } from '../../../components/ui/RowText';
import { TextLink } from '../../../components/ui/TextLink';
import { useToast } from '../../../context/ToastContext';
import { spacing } from '../../../theme/tokens';

export const BLOCKED_SENDER_ROW_HEIGHT = 52;

interface BlockedSenderRowProps {
  address: string;
  canUnblock: boolean;
}

export function BlockedSenderRow({
  address,
  canUnblock,
}: BlockedSenderRowProps) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const unblocking = useUnblockSender(address);
  const label = t('postboxAddress.blocking.unblock');

  function unblockSender() {
    unblocking
      .mutateAsync()
      .then(
        () => showToast(t('postboxAddress.blocking.unblocked')),
        showErrorToast,
      );
  }

  return (
    <View style={styles.row}>
      <View style={styles.address}>
        <EmailText email={address} variant="label" weight="medium" />
      </View>
      {canUnblock && (
        <TextLink
          label={label}
          aria-label={joinLabels(label, address)}
          disabled={unblocking.isPending}
          onPress={unblockSender}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A link that does not fit beside the address moves below it.
  row: {
    minHeight: BLOCKED_SENDER_ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  address: { maxWidth: '100%' },
});
