import { useTranslation } from 'react-i18next';

import type { BankAccount } from '../../api/bankAccounts';
import { StatusPill } from '../ui/StatusPill';

export function BankAccountStatusPill({ status }: Pick<BankAccount, 'status'>) {
  const { t } = useTranslation();

  return status === 'active' ? (
    <StatusPill
      label={t('banking.accounts.active')}
      tone="success"
      icon="checkmark-circle"
    />
  ) : (
    <StatusPill
      label={t('banking.accounts.expired')}
      tone="warning"
      icon="warning"
    />
  );
}
