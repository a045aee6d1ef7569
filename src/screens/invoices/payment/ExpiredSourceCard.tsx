import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BankAccount } from '../../../api/bankAccounts';
import { useBankReconnection } from '../../../components/invoices/useBankReconnection';
import { useCanManageBanks } from '../../../components/invoices/useCanManageBanks';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { RowText } from '../../../components/ui/RowText';
import { spacing } from '../../../theme/tokens';
import { useHasLargeText } from '../../../theme/useHasLargeText';
import { useIsNarrowLayout } from '../../../theme/useIsNarrowLayout';

const TILE_SIZE = 40;

interface ExpiredSourceCardProps {
  bankAccount: BankAccount;
}

export function ExpiredSourceCard({ bankAccount }: ExpiredSourceCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  const canManageBanks = useCanManageBanks();
  const { reconnectBank, isPending } = useBankReconnection(bankAccount);

  return (
    <Card
      variant="listItem"
      onPress={canManageBanks ? reconnectBank : undefined}
      disabled={isPending}
      style={styles.card}
    >
      {!hasLargeText && (
        <IconTile icon="business-outline" tone="neutral" size={TILE_SIZE} />
      )}
      <RowText
        title={bankAccount.bankName}
        titleWeight="semibold"
        subtitle={t(
          canManageBanks
            ? 'invoices.source.expired'
            : 'invoices.source.expiredAskAdmin',
        )}
        subtitleColor="warning"
      />
      {canManageBanks && (
        <AppText
          variant="label"
          weight="semibold"
          color={isPending ? 'tertiary' : 'accent'}
          style={
            isNarrow && [styles.actionLine, !hasLargeText && styles.indented]
          }
        >
          {t('banking.accounts.reconnect')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: spacing.row,
    paddingVertical: spacing.sm,
  },
  actionLine: { width: '100%' },
  indented: { paddingLeft: TILE_SIZE + spacing.row },
});
