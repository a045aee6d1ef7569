import { useTranslation } from 'react-i18next';

import type { Account } from '../../api/accounts';
import { useUnsentStatus } from '../uploads/useUnsentStatus';
import { describeAccount } from './accountTexts';

/** Returns a function that describes an account in a list, with its unsent documents on a second line. */
export function useAccountSubtitle(): (account: Account) => string {
  const { t } = useTranslation();
  const getUnsentStatus = useUnsentStatus();

  return account =>
    [describeAccount(account, t), getUnsentStatus([account.id])?.text]
      .filter(Boolean)
      .join('\n');
}
