import type { DocumentStatus, DocumentSummary } from '../../api/documents';
import type { TagReference } from '../../api/tags';

export interface TagChange {
  addedTags?: TagReference[];
  removedTags?: TagReference[];
}

export interface DocumentChange extends TagChange {
  status?: DocumentStatus;
  taxYear?: number;
}

export function excludeTags<Item extends TagReference>(
  tags: readonly Item[],
  excludedTags: readonly TagReference[],
): Item[] {
  return tags.filter(tag => !containsTag(excludedTags, tag));
}

export function containsTag(
  tags: readonly TagReference[],
  tag: TagReference,
): boolean {
  return tags.some(other => other.id === tag.id);
}

/** Returns the tags that every one of `documents` has. */
export function findCommonTags(documents: DocumentSummary[]): TagReference[] {
  const candidates = documents[0]?.tags ?? [];
  return candidates.filter(tag =>
    documents.every(document => containsTag(document.tags, tag)),
  );
}

export function diffTags(
  initialTags: TagReference[],
  selectedTags: TagReference[],
): TagChange {
  return {
    addedTags: excludeTags(selectedTags, initialTags),
    removedTags: excludeTags(initialTags, selectedTags),
  };
}

/** Returns `document` as the server will store it after `change`. */
export function applyChange(
  document: DocumentSummary,
  {
    status = document.status,
    addedTags = [],
    removedTags = [],
    taxYear,
  }: DocumentChange,
): DocumentSummary {
  return {
    ...document,
    status,
    taxYear: taxYear ?? document.taxYear,
    archivedAt:
      status === 'archived'
        ? (document.archivedAt ?? new Date().toISOString())
        : null,
    tags: [
      ...excludeTags(document.tags, removedTags),
      ...excludeTags(addedTags, document.tags),
    ],
  };
}
