import { useTranslation } from 'react-i18next';

import { useActiveAccount } from '../../api/ActiveAccountContext';
import {
  getShortfallCents,
  isBalanceBlocked,
} from '../../api/transactionAccount';
import { formatMoney } from '../../utils/money';
import { InlineAlert } from '../ui/InlineAlert';

/** Names the top-up that unblocks the balance. Renders nothing unless the balance is blocked. */
export function BlockedBalanceAlert() {
  const { t } = useTranslation();
  const account = useActiveAccount();

  if (account.uncoveredReversalChf === null || !isBalanceBlocked(account)) {
    return null;
  }
  const shortfall = (getShortfallCents(account) / 100).toFixed(2);
  return (
    <InlineAlert
      tone="warning"
      title={t('banking.blocked.title')}
      message={t('banking.blocked.body', {
        reversedAmount: formatMoney(account.uncoveredReversalChf, 'CHF'),
        shortfall: formatMoney(shortfall, 'CHF'),
      })}
    />
  );
}
