import type { TFunction } from 'i18next';
import type { Account } from '../../api/accounts';

const LEGAL_FORM_SUFFIX = / (AG|SA|GmbH|Sàrl|Sagl)$/i;
const ZERO_WIDTH_SPACE = '\u200B';
const LOCAL_PART_DOT_PATTERN = /\.(?=.*@)/g;
/** An address of this length fits on one line of a 320 pt screen. */
const MAX_SINGLE_LINE_EMAIL_LENGTH = 28;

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

/** Lets a long `email` wrap between its parts. The result is for display, never for copying. */
export function allowEmailWrapping(email: string): string {
  if (email.length <= MAX_SINGLE_LINE_EMAIL_LENGTH) {
    return email;
  }
  return email
    .replace(LOCAL_PART_DOT_PATTERN, `.${ZERO_WIDTH_SPACE}`)
    .replace('@', `${ZERO_WIDTH_SPACE}@`);
}
