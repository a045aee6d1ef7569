import type { DocumentPage, DocumentSummary } from './documents';
import {
  getPostboxTime,
  getSortDate,
  isInView,
  type DocumentView,
} from './documentViews';

/** The server sorts by `date`, `time` and `id`. Only the reminders are in ascending order. */
interface SortKey {
  /** Only in the archive. */
  date?: string;
  time: string;
  id: string;
}

export interface CachedPage extends DocumentPage {
  /** The key of the last item that the server sent, after which `nextCursor` continues. */
  lastKey?: SortKey;
}

export function removeFromPages(
  pages: CachedPage[],
  view: DocumentView,
  documentIds: string[],
): CachedPage[] {
  return pages.map(page => ({
    ...page,
    lastKey:
      page.lastKey ?? page.items.map(item => getSortKey(item, view)).at(-1),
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
    .filter(document => isInView(document, view))
    .reduce(
      (result, document) => insertIntoPages(result, view, document),
      removeFromPages(pages, view, documentIds),
    );
}

/** Returns the documents of `postboxPages` that are in `view`, which has the postbox's order. */
export function filterPages(
  postboxPages: CachedPage[],
  view: DocumentView,
): CachedPage[] {
  const otherIds = postboxPages
    .flatMap(page => page.items)
    .filter(document => !isInView(document, view))
    .map(document => document.id);
  return removeFromPages(postboxPages, view, otherIds);
}

/** A document that sorts after the loaded pages is left to the page that the server has yet to send. */
function insertIntoPages(
  pages: CachedPage[],
  view: DocumentView,
  document: DocumentSummary,
): CachedPage[] {
  const targetPage = pages.find(
    ({ nextCursor, lastKey }) =>
      nextCursor === null ||
      (lastKey && compareKeys(getSortKey(document, view), lastKey, view) <= 0),
  );
  return pages.map(page =>
    page === targetPage
      ? { ...page, items: sortDocuments([document, ...page.items], view) }
      : page,
  );
}

function sortDocuments(
  documents: DocumentSummary[],
  view: DocumentView,
): DocumentSummary[] {
  return documents.sort((first, second) =>
    compareKeys(getSortKey(first, view), getSortKey(second, view), view),
  );
}

function getSortKey(document: DocumentSummary, view: DocumentView): SortKey {
  if (view === 'reminders' && document.reminder) {
    return { time: document.reminder.dueDate, id: document.id };
  }
  if (view === 'archive') {
    return {
      date: getSortDate(document),
      time: document.receivedAt,
      id: document.id,
    };
  }
  return {
    time: document.deletedAt ?? getPostboxTime(document),
    id: document.id,
  };
}

function compareKeys(
  first: SortKey,
  second: SortKey,
  view: DocumentView,
): number {
  const direction = view === 'reminders' ? -1 : 1;
  return (
    direction *
    (compareDescending(first.date ?? '', second.date ?? '') ||
      Date.parse(second.time) - Date.parse(first.time) ||
      // `Date.parse` drops the microseconds.
      compareDescending(first.time, second.time) ||
      compareDescending(first.id, second.id))
  );
}

function compareDescending(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first > second ? -1 : 1;
}
