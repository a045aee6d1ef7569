import { useTranslation } from 'react-i18next';

import type { BankAccount } from '../../../api/bankAccounts';
import { useBankReconnection } from '../../../components/invoices/useBankReconnection';
import { useCanManageBanks } from '../../../components/invoices/useCanManageBanks';
import { InlineAlert } from '../../../components/ui/InlineAlert';

interface ExpiredConsentAlertProps {
  bankAccount: BankAccount;
}

/** Explains that a scheduled or rejected payment needs a new consent. */
export function ExpiredConsentAlert({ bankAccount }: ExpiredConsentAlertProps) {
  const { t } = useTranslation();
  const canManageBanks = useCanManageBanks();
  const { reconnectBank } = useBankReconnection(bankAccount);

  return (
    <InlineAlert
      tone="warning"
      title={t('invoices.source.expired')}
      message={t('invoices.awaitingConsent', {
        bankName: bankAccount.bankName,
      })}
      action={
        canManageBanks
          ? { label: t('banking.accounts.reconnect'), onPress: reconnectBank }
          : undefined
      }
    />
  );
}
