/**
 * Returns `texts` with a copy of each `_one` text as `_zero`, unless it has its own. French uses the
 * singular for 0. Hermes has no `Intl.PluralRules`, so i18next would select `_other` there.
 */
export function addZeroForms(texts: object): object {
  const zeroForms = Object.entries(texts)
    .filter(([key]) => key.endsWith('_one'))
    .map(([key, text]) => [key.replace(/_one$/, '_zero'), text]);
  const entries = Object.entries(texts).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : addZeroForms(value),
  ]);
  return Object.fromEntries([...zeroForms, ...entries]);
}
