import type { Partner } from '../../api/partners';
import { compareByName } from '../../components/documents/compareByName';

export interface PartnerEntry {
  partner: Partner;
  /** The letter above the row, for the first partner of an alphabetical group. */
  heading: string | null;
  isFirst: boolean;
  isLast: boolean;
}

/** Sorts `partners` by name and groups them by first letter. Ä belongs to A, and a digit to #. */
export function groupAlphabetically(
  partners: readonly Partner[],
): PartnerEntry[] {
  const groups = new Map<string, Partner[]>();
  for (const partner of [...partners].sort(compareByName)) {
    const letter = getIndexLetter(partner.name);
    groups.set(letter, [...(groups.get(letter) ?? []), partner]);
  }
  return [...groups].flatMap(([letter, members]) =>
    createGroup(members, letter),
  );
}

export function createGroup(
  partners: readonly Partner[],
  heading: string | null = null,
): PartnerEntry[] {
  return partners.map((partner, index) => ({
    partner,
    heading: index === 0 ? heading : null,
    isFirst: index === 0,
    isLast: index === partners.length - 1,
  }));
}

function getIndexLetter(name: string): string {
  const letter = name.normalize('NFD').charAt(0).toUpperCase();
  return /[A-Z]/.test(letter) ? letter : '#';
}
