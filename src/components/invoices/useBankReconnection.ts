import { useStartBankConsent, type BankAccount } from '../../api/bankAccounts';
import { useToast } from '../../context/ToastContext';

export function useBankReconnection(bankAccount: BankAccount) {
  const { showErrorToast } = useToast();
  const consent = useStartBankConsent();

  function reconnectBank() {
    consent.mutate(
      { bankId: bankAccount.bankId, bankAccountId: bankAccount.id },
      { onError: showErrorToast },
    );
  }

  return { reconnectBank, isPending: consent.isPending };
}
