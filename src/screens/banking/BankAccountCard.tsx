import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BankAccount } from '../../api/bankAccounts';
import { BankAccountStatusPill } from '../../components/invoices/BankAccountStatusPill';
import { useBankReconnection } from '../../components/invoices/useBankReconnection';
import { useCanManageBanks } from '../../components/invoices/useCanManageBanks';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { IconButton } from '../../components/ui/IconButton';
import { RowText } from '../../components/ui/RowText';
import { useDisclosure } from '../../hooks/useDisclosure';
import { spacing } from '../../theme/tokens';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { formatDate } from '../../utils/dates';
import { RemoveBankAccountSheet } from './RemoveBankAccountSheet';

interface BankAccountCardProps {
  bankAccount: BankAccount;
}

export function BankAccountCard({ bankAccount }: BankAccountCardProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const canManageBanks = useCanManageBanks();
  const { reconnectBank, isPending } = useBankReconnection(bankAccount);
  const menu = useDisclosure();
  const removalSheet = useDisclosure();
  const { bankName, ibanMasked, status } = bankAccount;
  const isExpired = status === 'expired';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {!hasLargeText && (
          <Avatar
            name={bankName}
            shape="square"
            size={48}
            tone={isExpired ? 'neutral' : undefined}
          />
        )}
        <RowText
          title={bankName}
          subtitle={ibanMasked}
          titleWeight="semibold"
        />
        {canManageBanks && (
          <IconButton
            icon="ellipsis-horizontal"
            color="tertiary"
            label={t('banking.accounts.menu', { bankName })}
            onPress={menu.open}
            style={styles.menuButton}
          />
        )}
      </View>
      <Divider />
      <View style={styles.expiry}>
        <AppText variant="label" color="tertiary">
          {t(
            isExpired
              ? 'banking.accounts.expiredOn'
              : 'banking.accounts.connectedUntil',
            {
              date: formatDate(bankAccount.consentExpiresAt),
            },
          )}
        </AppText>
        <BankAccountStatusPill status={status} />
      </View>
      {isExpired && canManageBanks && (
        <>
          <AppText variant="label" color="secondary">
            {t('banking.accounts.reconnectHint')}
          </AppText>
          <Button
            variant="tinted"
            size="small"
            icon="refresh-outline"
            label={t('banking.accounts.reconnect')}
            isPending={isPending}
            onPress={reconnectBank}
          />
        </>
      )}
      {menu.isOpen && (
        <ActionSheet
          onClose={menu.close}
          title={bankName}
          subtitle={ibanMasked}
          actions={[
            {
              label: t('banking.accounts.renew'),
              icon: 'refresh-outline',
              onPress: reconnectBank,
            },
            {
              label: t('common.remove'),
              icon: 'trash-outline',
              onPress: removalSheet.open,
              isDestructive: true,
            },
          ]}
        />
      )}
      {removalSheet.isOpen && (
        <RemoveBankAccountSheet
          bankAccount={bankAccount}
          onClose={removalSheet.close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  menuButton: { marginRight: -spacing.sm },
  expiry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
