import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '../../api/accounts';
import { useActiveAccount } from '../../api/ActiveAccountContext';
import { isBalanceBlocked } from '../../api/transactionAccount';
import { Logo } from '../../assets/Logo';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FittedText } from '../../components/ui/FittedText';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { formatMoney } from '../../utils/money';

const LOGO_SIZE = 30;

interface BalanceCardProps {
  onTopUp: () => void;
}

export function BalanceCard({ onTopUp }: BalanceCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const account = useActiveAccount();

  if (account.balanceChf === null) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.logo}>
        <Logo size={LOGO_SIZE} shape="bare" />
      </View>
      <AppText
        variant="label"
        weight="medium"
        color="onFill"
        style={styles.label}
      >
        {t(getLabelKey(account))}
      </AppText>
      <FittedText
        variant="display"
        color="onFill"
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {formatMoney(account.balanceChf, 'CHF')}
      </FittedText>
      {account.isTransactionAccountEnabled && (
        <Button
          variant="inverse"
          size="small"
          icon="qr-code-outline"
          label={t('banking.transactionAccount.topUp')}
          onPress={onTopUp}
          style={styles.button}
        />
      )}
    </View>
  );
}

function getLabelKey(account: Account) {
  if (!account.isTransactionAccountEnabled) {
    return 'banking.discontinued.balance';
  }
  return isBalanceBlocked(account)
    ? 'banking.blocked.balance'
    : 'banking.transactionAccount.availableBalance';
}

const useStyles = createThemedStyles(({ tones, spacing, radii }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: tones.accent.fill,
  },
  logo: { position: 'absolute', top: spacing.row, right: spacing.md },
  label: { marginRight: LOGO_SIZE + spacing.sm },
  button: { marginTop: spacing.row },
}));
