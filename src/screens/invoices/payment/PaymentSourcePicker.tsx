import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveAccount } from '../../../api/ActiveAccountContext';
import { useBankAccounts } from '../../../api/bankAccounts';
import { translateFieldError } from '../../../api/errorMessages';
import type { InvoiceDetail } from '../../../api/invoices';
import { describeBalance } from '../../../components/invoices/balanceTexts';
import { useCanManageBanks } from '../../../components/invoices/useCanManageBanks';
import { Footnote } from '../../../components/ui/Footnote';
import { IconTile } from '../../../components/ui/IconTile';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
} from '../../../components/ui/LoadingPlaceholder';
import { RadioCard } from '../../../components/ui/RadioCard';
import { RetryAlert } from '../../../components/ui/RetryAlert';
import { Section } from '../../../components/ui/Section';
import { radii } from '../../../theme/tokens';
import { ExpiredSourceCard } from './ExpiredSourceCard';
import { TRANSACTION_SOURCE_ID } from './paymentSource';

interface PaymentSourcePickerProps {
  transactionAccountError: InvoiceDetail['transactionAccountError'];
  selectedId: string | null;
  onSelect: (sourceId: string) => void;
  /** Shows only the selected source until the user asks to change it. */
  isCollapsible: boolean;
}

export function PaymentSourcePicker({
  transactionAccountError,
  selectedId,
  onSelect,
  isCollapsible,
}: PaymentSourcePickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManageBanks = useCanManageBanks();
  const { isTransactionAccountEnabled } = useActiveAccount();
  const {
    data: bankAccounts,
    isPending,
    isLoadingError,
    error,
    refetch,
  } = useBankAccounts();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = isCollapsible && !isExpanded && selectedId !== null;
  const isVisible = (sourceId: string) =>
    !isCollapsed || sourceId === selectedId;

  const changeAction = {
    label: t('invoices.source.change'),
    onPress: () => setIsExpanded(true),
  };
  const addBankAction = canManageBanks
    ? {
        label: t('banking.addBank.title'),
        onPress: () => navigation.navigate('AddBank'),
      }
    : undefined;

  return (
    <Section
      title={t('invoices.source.title')}
      action={isCollapsed ? changeAction : addBankAction}
    >
      {isPending && (
        <LoadingPlaceholder style={styles.placeholder}>
          <PlaceholderBlock height={66} radius={radii.md} />
        </LoadingPlaceholder>
      )}
      {isLoadingError && <RetryAlert error={error} onRetry={refetch} />}
      {bankAccounts
        ?.filter(bankAccount => isVisible(bankAccount.id))
        .map(bankAccount =>
          bankAccount.status === 'active' ? (
            <RadioCard
              key={bankAccount.id}
              title={bankAccount.bankName}
              subtitle={bankAccount.ibanMasked}
              leading={
                <IconTile
                  icon="business-outline"
                  isSolid={bankAccount.id === selectedId}
                />
              }
              isSelected={bankAccount.id === selectedId}
              onPress={() => onSelect(bankAccount.id)}
            />
          ) : (
            <ExpiredSourceCard key={bankAccount.id} bankAccount={bankAccount} />
          ),
        )}
      {!isTransactionAccountEnabled && bankAccounts?.length === 0 && (
        <Footnote text={t('banking.accounts.emptyTitle')} />
      )}
      {isTransactionAccountEnabled && isVisible(TRANSACTION_SOURCE_ID) && (
        <TransactionSourceCard
          isSelected={selectedId === TRANSACTION_SOURCE_ID}
          errorCode={transactionAccountError}
          onPress={() => onSelect(TRANSACTION_SOURCE_ID)}
        />
      )}
    </Section>
  );
}

interface TransactionSourceCardProps {
  isSelected: boolean;
  errorCode: InvoiceDetail['transactionAccountError'];
  onPress: () => void;
}

function TransactionSourceCard({
  isSelected,
  errorCode,
  onPress,
}: TransactionSourceCardProps) {
  const { t } = useTranslation();
  const { balanceChf } = useActiveAccount();
  const balanceText = describeBalance(balanceChf, t);

  return (
    <RadioCard
      title={t('banking.transactionAccount.title')}
      subtitle={errorCode ? translateFieldError(errorCode) : balanceText}
      leading={
        <IconTile
          icon="wallet-outline"
          tone={errorCode ? 'neutral' : 'accent'}
          isSolid={isSelected}
        />
      }
      isSelected={isSelected}
      disabled={Boolean(errorCode)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: 0 },
});
