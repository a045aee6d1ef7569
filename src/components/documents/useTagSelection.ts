import { useState } from 'react';

import { useCreateTag, type TagReference } from '../../api/tags';
import { containsTag, excludeTags } from './documentChanges';
import { findTagByName, useMatchingTags } from './tagSearch';

export type TagSelection = ReturnType<typeof useTagSelection>;

/** Holds the selected tags and the text of the "Find or create a tag" field. */
export function useTagSelection(initialTags: TagReference[]) {
  const [selectedTags, setSelectedTags] = useState(initialTags);
  const [query, setQuery] = useState('');
  const matchingTags = useMatchingTags(query);
  const createTag = useCreateTag();

  const typedName = query.trim();
  const exactMatch = findTagByName(matchingTags, typedName);
  const hasUnselectedName = exactMatch
    ? !containsTag(selectedTags, exactMatch)
    : typedName !== '';

  function selectTag(tag: TagReference) {
    setSelectedTags(tags => appendTag(tags, tag));
    // The user may have continued typing while the tag was being created.
    setQuery(currentQuery => (currentQuery === query ? '' : currentQuery));
  }

  function deselectTag(tag: TagReference) {
    setSelectedTags(tags => excludeTags(tags, [tag]));
  }

  /** Selects the typed name, creating its tag if needed. `onSelected` receives the whole selection. */
  function selectTypedName(onSelected?: (tags: TagReference[]) => void) {
    function completeSelection(tag: TagReference) {
      selectTag(tag);
      onSelected?.(appendTag(selectedTags, tag));
    }

    if (exactMatch) {
      completeSelection(exactMatch);
    } else if (typedName) {
      createTag.mutate(typedName, { onSuccess: completeSelection });
    } else {
      onSelected?.(selectedTags);
    }
  }

  return {
    selectedTags,
    /** Includes the typed name. */
    tagCount: selectedTags.length + (hasUnselectedName ? 1 : 0),
    query,
    matchingTags,
    hasExactMatch: exactMatch !== undefined,
    isCreating: createTag.isPending,
    creationError: createTag.error,
    setQuery,
    selectTag,
    deselectTag,
    selectTypedName,
  };
}

function appendTag(
  tags: TagReference[],
  { id, name }: TagReference,
): TagReference[] {
  return [...tags, ...excludeTags([{ id, name }], tags)];
}
