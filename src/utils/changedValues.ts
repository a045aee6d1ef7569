/** Returns the entries of `values` that differ from those of `savedValues`. */
export function pickChangedValues<Values extends object>(
  savedValues: Partial<Values>,
  values: Partial<Values>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== savedValues[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
