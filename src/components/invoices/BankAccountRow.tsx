import type { BankAccount } from '../../api/bankAccounts';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { BankAccountStatusPill } from './BankAccountStatusPill';

export function BankAccountRow({ bankAccount }: { bankAccount: BankAccount }) {
  return (
    <ListRow
      title={bankAccount.bankName}
      subtitle={bankAccount.ibanMasked}
      leading={<Avatar name={bankAccount.bankName} shape="square" />}
      trailing={<BankAccountStatusPill status={bankAccount.status} />}
    />
  );
}
