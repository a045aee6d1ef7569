import { useMemo } from 'react';

import { useTags, type Tag } from '../../api/tags';
import { useFuzzySearch } from '../../hooks/useFuzzySearch';

const SEARCH_KEYS = ['name'];

/** Returns the account's tags that match `query`, or all of them, most used first, for a blank query. */
export function useMatchingTags(query: string): readonly Tag[] {
  const { data: tags } = useTags();
  const tagsByUsage = useMemo(
    () =>
      [...(tags ?? [])].sort(
        (first, second) => second.documentCount - first.documentCount,
      ),
    [tags],
  );
  return useFuzzySearch(tagsByUsage, SEARCH_KEYS, query);
}

/** Compares as the server does: ignoring letter case and outer spaces. */
export function findTagByName(
  tags: readonly Tag[],
  name: string,
): Tag | undefined {
  const foldedName = name.trim().toLowerCase();
  return tags.find(tag => tag.name.toLowerCase() === foldedName);
}
