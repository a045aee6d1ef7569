import type { DocumentPage, DocumentSummary, DocumentView } from './documents';

/** The server sorts by `time`, then by `id`, both descending. */
interface SortKey {
  time: string;
  id: string;
}

export interface CachedPage extends DocumentPage {
  /** The key of the last item that the server sent, after which `nextCursor` continues. */
  lastKey?: SortKey;
}

export function getDocumentView(document: DocumentSummary): DocumentView {
  if (document.deletedAt) {
    return 'trash';
  }
  return document.status === 'archived' ? 'archive' : 'postbox';
}

export function removeFromPages(
  pages: CachedPage[],
  documentIds: string[],
): CachedPage[] {
  return pages.map(page => ({
    ...page,
    lastKey: page.lastKey ?? page.items.map(getSortKey).at(-1),
    items: page.items.filter(item => !documentIds.includes(item.id)),
  }));
}

/** Returns `pages` with each of `documents` at its sort position, or removed if it has left `view`. */
export function mergeIntoPages(
  pages: CachedPage[],
  view: DocumentView,
  documents: DocumentSummary[],
): CachedPage[] {
  const documentIds = documents.map(document => document.id);
  return documents
    .filter(document => getDocumentView(document) === view)
    .reduce(insertIntoPages, removeFromPages(pages, documentIds));
}

/** A document that sorts after the loaded pages is left to the page that the server has yet to send. */
function insertIntoPages(
  pages: CachedPage[],
  document: DocumentSummary,
): CachedPage[] {
  const targetPage = pages.find(
    ({ nextCursor, lastKey }) =>
      nextCursor === null ||
      (lastKey && compareKeys(getSortKey(document), lastKey) <= 0),
  );
  return pages.map(page =>
    page === targetPage
      ? { ...page, items: sortDocuments([document, ...page.items]) }
      : page,
  );
}

function sortDocuments(documents: DocumentSummary[]): DocumentSummary[] {
  return documents.sort((first, second) =>
    compareKeys(getSortKey(first), getSortKey(second)),
  );
}

function getSortKey(document: DocumentSummary): SortKey {
  return {
    time: document.deletedAt ?? document.archivedAt ?? document.receivedAt,
    id: document.id,
  };
}

function compareKeys(first: SortKey, second: SortKey): number {
  return (
    Date.parse(second.time) - Date.parse(first.time) ||
    // `Date.parse` drops the microseconds.
    compareDescending(first.time, second.time) ||
    compareDescending(first.id, second.id)
  );
}

function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}
