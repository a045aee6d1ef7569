import { useTranslation } from 'react-i18next';

import type { BankAccount } from '../../../api/bankAccounts';
import type { Payment } from '../../../api/payments';
import { useBankReconnection } from '../../../components/invoices/useBankReconnection';
import { useCanManageBanks } from '../../../components/invoices/useCanManageBanks';
import { InlineAlert } from '../../../components/ui/InlineAlert';

function getMessageKey({ status, acceptedAt }: Payment) {
  if (status === 'rejected') {
    return 'rejected';
  }
  return acceptedAt === null ? 'unconfirmed' : 'accepted';
}

interface ExpiredConsentAlertProps {
  payment: Payment;
  bankAccount: BankAccount;
}

/** Explains what the expired consent of `bankAccount` means for `payment`. */
export function ExpiredConsentAlert({
  payment,
  bankAccount,
}: ExpiredConsentAlertProps) {
  const { t } = useTranslation();
  const canManageBanks = useCanManageBanks();
  const { reconnectBank } = useBankReconnection(bankAccount);

  return (
    <InlineAlert
      tone="warning"
      title={t('invoices.source.expired')}
      message={t(`invoices.expiredConsent.${getMessageKey(payment)}`, {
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
