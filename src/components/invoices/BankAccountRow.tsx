import type { BankAccount } from '../../api/bankAccounts';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { BankAccountStatusPill } from './BankAccountStatusPill';

interface BankAccountRowProps {
  bankAccount: BankAccount;
}

export function BankAccountRow({ bankAccount }: BankAccountRowProps) {
  const isNarrow = useIsNarrowLayout();

  return (
    <ListRow
      title={bankAccount.bankName}
      subtitle={bankAccount.ibanMasked}
      leading={
        !isNarrow && <Avatar name={bankAccount.bankName} shape="square" />
      }
      trailing={<BankAccountStatusPill status={bankAccount.status} />}
    />
  );
}
