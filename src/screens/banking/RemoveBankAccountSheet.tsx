import { useTranslation } from 'react-i18next';

import { useRemoveBankAccount, type BankAccount } from '../../api/bankAccounts';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useSheetCompletion } from '../../hooks/useSheetCompletion';

type RemoveBankAccountSheetProps = {
  bankAccount: BankAccount;
  onClose: () => void;
};

export function RemoveBankAccountSheet({
  bankAccount,
  onClose,
}: RemoveBankAccountSheetProps) {
  const { t } = useTranslation();
  const removal = useRemoveBankAccount(bankAccount.id);
  const handleRemoved = useSheetCompletion(onClose, t('banking.removal.done'));

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      icon="trash-outline"
      title={t('banking.removal.title', { bankName: bankAccount.bankName })}
      body={t('banking.removal.body', { iban: bankAccount.ibanMasked })}
      confirmLabel={t('banking.removal.confirm')}
      isPending={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate(undefined, { onSuccess: handleRemoved })}
    />
  );
}
