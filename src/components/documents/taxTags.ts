const TAX_WORDS = new Set([
  ...['tax', 'taxes'],
  ...['steuer', 'steuern', 'steuerjahr', 'steuerperiode', 'steuerbelege'],
  ...['steuererklärung', 'steuererklaerung', 'steuerunterlagen'],
  ...['impôt', 'impôts', 'impot', 'impots', 'fisc', 'fiscal', 'fiscale'],
  ...['imposta', 'imposte', 'tasse', 'tassazione', 'redditi'],
]);
const YEAR_PATTERN = /^(20)?(\d\d)$/;

/** Returns the year of a tag such as "Tax 2025" or "Steuern 25", and null for any other name. */
export function parseTaxYear(tagName: string): number | null {
  const name = tagName.toLowerCase();
  const words = name.match(/[a-zà-ÿ]+/g) ?? [];
  const numbers = name.match(/\d+/g) ?? [];
  const year = numbers.length === 1 && YEAR_PATTERN.exec(numbers[0]);
  return year && words.some(word => TAX_WORDS.has(word))
    ? 2000 + Number(year[2])
    : null;
}

/** Returns the year of the last tax tag in `tagNames`, unless one of `documents` has a tax year. */
export function findOfferedTaxYear(
  tagNames: string[],
  documents: { taxYear: number | null }[],
): number | null {
  const years = tagNames.map(parseTaxYear).filter(year => year !== null);
  return documents.every(document => document.taxYear === null)
    ? (years.at(-1) ?? null)
    : null;
}
