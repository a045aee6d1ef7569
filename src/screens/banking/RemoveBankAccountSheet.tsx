import { useTranslation } from 'react-i18next';

import { useRemoveBankAccount, type BankAccount } from '../../api/bankAccounts';
import type { SheetProps } from '../../components/ui/BottomSheet';
import { MutationSheet } from '../../components/ui/MutationSheet';

interface RemoveBankAccountSheetProps extends SheetProps {
  bankAccount: BankAccount;
}

export function RemoveBankAccountSheet({
  bankAccount,
  onClose,
}: RemoveBankAccountSheetProps) {
  const { t } = useTranslation();
  const removal = useRemoveBankAccount(bankAccount.id);

  return (
    <MutationSheet
      onClose={onClose}
      icon="trash-outline"
      title={t('banking.removal.title', { bankName: bankAccount.bankName })}
      body={t('banking.removal.body', { iban: bankAccount.ibanMasked })}
      confirmLabel={t('banking.removal.confirm')}
      mutation={removal}
      successMessage={t('banking.removal.done')}
    />
  );
}
