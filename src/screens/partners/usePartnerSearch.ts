import type { Partner } from '../../api/partners';
import { useFuzzySearch } from '../../hooks/useFuzzySearch';
import { normalizeIban } from '../../utils/iban';

const FUZZY_KEYS = ['name', 'email'];

/** Matches names and e-mail addresses fuzzily. IBANs match exactly, because they differ by few digits. */
export function usePartnerSearch<Item extends Pick<Partner, 'name' | 'iban'>>(
  partners: Item[],
  query: string,
): readonly Item[] {
  const fuzzyMatches = useFuzzySearch(partners, FUZZY_KEYS, query);
  const ibanPart = normalizeIban(query);
  const ibanMatches = /\d/.test(ibanPart)
    ? partners.filter(partner => partner.iban?.includes(ibanPart))
    : [];

  return [...new Set([...ibanMatches, ...fuzzyMatches])];
}
