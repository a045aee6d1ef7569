import Fuse, { type FuseOptionKey } from 'fuse.js';
import { useMemo } from 'react';

/** The share of a query's characters that may differ from the matched text. */
const MATCH_THRESHOLD = 0.3;

/**
 * Returns the `items` that match `query`, best match first, or all of them for a blank query.
 * Declare `keys` at module level, because a new array rebuilds the index.
 */
export function useFuzzySearch<Item>(
  items: readonly Item[],
  keys: readonly FuseOptionKey<Item>[],
  query: string,
): readonly Item[] {
  const index = useMemo(
    () =>
      new Fuse(items, {
        keys: [...keys],
        threshold: MATCH_THRESHOLD,
        ignoreDiacritics: true,
        ignoreLocation: true,
      }),
    [items, keys],
  );
  const pattern = query.trim();

  return useMemo(
    () => (pattern ? index.search(pattern).map(result => result.item) : items),
    [index, items, pattern],
  );
}
