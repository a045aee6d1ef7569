import type { TFunction } from 'i18next';

import { formatMoney } from '../../utils/money';

/** `balanceChf` is null for a member with assigned access. */
export function describeBalance(
  balanceChf: string | null,
  t: TFunction,
): string {
  return balanceChf === null
    ? t('business.access.hiddenBalance.title')
    : t('banking.transactionAccount.balance', {
        amount: formatMoney(balanceChf, 'CHF'),
      });
}
