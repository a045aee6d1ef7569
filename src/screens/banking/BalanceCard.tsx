import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '../../assets/Logo';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { useActiveAccount } from '../../context/ActiveAccountContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { formatMoney } from '../../utils/money';

export function BalanceCard({ onTopUp }: { onTopUp: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { balanceChf } = useActiveAccount();

  return (
    <View style={styles.card}>
      <View style={styles.logo}>
        <Logo size={30} shape="bare" />
      </View>
      <AppText variant="label" weight="medium" color="onFill">
        {t('banking.transactionAccount.availableBalance')}
      </AppText>
      <AppText
        variant="display"
        color="onFill"
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {formatMoney(balanceChf, 'CHF')}
      </AppText>
      <Button
        variant="inverse"
        size="small"
        icon="qr-code-outline"
        label={t('banking.transactionAccount.topUp')}
        onPress={onTopUp}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ tones, spacing, radii }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: tones.accent.fill,
  },
  logo: { position: 'absolute', top: spacing.row, right: spacing.md },
  button: { marginTop: spacing.row },
}));
