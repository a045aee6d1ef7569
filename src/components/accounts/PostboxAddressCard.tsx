import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmailText } from '../ui/EmailText';

const LONG_ADDRESS_LENGTH = 38;

interface PostboxAddressCardProps {
  buttonVariant?: 'tinted' | 'filled';
}

export function PostboxAddressCard({
  buttonVariant = 'tinted',
}: PostboxAddressCardProps) {
  const { t } = useTranslation();
  const { postboxEmail } = useActiveAccount();
  const copyToClipboard = useCopyToClipboard();
  const isNarrow = useIsNarrowLayout();
  const isCompact = isNarrow || postboxEmail.length > LONG_ADDRESS_LENGTH;

  return (
    <Card style={styles.card}>
      <AppText
        variant="caption"
        weight="medium"
        color="tertiary"
        align="center"
      >
        {t('accounts.postboxAddress.title')}
      </AppText>
      <EmailText
        email={postboxEmail}
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        isCentered
      />
      <Button
        label={t('accounts.postboxAddress.copy')}
        icon="copy-outline"
        variant={buttonVariant}
        size="small"
        onPress={() => copyToClipboard(postboxEmail)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.sm },
});
