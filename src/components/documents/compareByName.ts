// German, French, Italian and English share this order, in which Ä sorts with A.
const collator = new Intl.Collator('de-CH', {
  sensitivity: 'base',
  numeric: true,
});

export function compareByName(
  first: { name: string },
  second: { name: string },
): number {
  return collator.compare(first.name, second.name);
}
