import type { TFunction } from 'i18next';
import {
  type Account,
  isOwnPrivateAccount,
  isSharedWithUser,
} from '../../api/accounts';

const LEGAL_FORM_SUFFIX = / (AG|SA|GmbH|Sàrl|Sagl)$/i;

/** Returns the role, or the access of a member who has less than full access. */
export function describeRights(
  { role, access }: Pick<Account, 'role' | 'access'>,
  t: TFunction,
): string {
  return access === 'full'
    ? t(`common.roles.${role}`)
    : t(`business.access.labels.${access}`);
}

/** Returns the subtitle of an account in a list: "Private · Free" or "Shared · Member". */
export function describeAccount(account: Account, t: TFunction): string {
  const type = isSharedWithUser(account)
    ? t('business.household.sharedType')
    : t(`accounts.types.${account.type}`);
  const detail = isOwnPrivateAccount(account)
    ? t(`common.plans.${account.plan}`)
    : describeRights(account, t);
  return `${type} · ${detail}`;
}

export function removeLegalForm(businessName: string): string {
  return businessName.replace(LEGAL_FORM_SUFFIX, '');
}
