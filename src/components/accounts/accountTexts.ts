import type { TFunction } from 'i18next';
import type { Account } from '../../api/accounts';

const LEGAL_FORM_SUFFIX = / (AG|SA|GmbH|Sàrl|Sagl)$/i;

/** Returns the subtitle of an account in a list: "Private · Starter" or "Business · Admin". */
export function describeAccount(
  { type, plan, role }: Account,
  t: TFunction,
): string {
  const detail =
    type === 'private' ? t(`common.plans.${plan}`) : t(`common.roles.${role}`);
  return `${t(`accounts.types.${type}`)} · ${detail}`;
}

export function removeLegalForm(businessName: string): string {
  return businessName.replace(LEGAL_FORM_SUFFIX, '');
}
