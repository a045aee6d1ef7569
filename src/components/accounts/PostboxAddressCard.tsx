import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { useCopyToClipboard } from '../../hooks/useCopyToClipboard';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { allowEmailWrapping } from '../../utils/emailWrapping';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const LONG_ADDRESS_LENGTH = 38;

export function PostboxAddressCard() {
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
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        align="center"
      >
        {isNarrow ? allowEmailWrapping(postboxEmail) : postboxEmail}
      </AppText>
      <Button
        label={t('accounts.postboxAddress.copy')}
        icon="copy-outline"
        variant="tinted"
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
