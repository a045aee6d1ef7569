import type { TFunction } from 'i18next';
import { Dimensions } from 'react-native';
import type { Account } from '../../api/accounts';

const LEGAL_FORM_SUFFIX = / (AG|SA|GmbH|Sàrl|Sagl)$/i;
const ZERO_WIDTH_SPACE = '\u200B';
const LOCAL_PART_DOT_PATTERN = /\.(?=.*@)/g;
/** The window width, in points, that one character needs, including its share of the margins. */
const WIDTH_PER_CHARACTER = 11;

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
  const { width, fontScale } = Dimensions.get('window');
  if (email.length * WIDTH_PER_CHARACTER * fontScale <= width) {
    return email;
  }
  return email
    .replace(LOCAL_PART_DOT_PATTERN, `.${ZERO_WIDTH_SPACE}`)
    .replace('@', `${ZERO_WIDTH_SPACE}@`);
}
