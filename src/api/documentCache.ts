import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import {
  createDocumentKey,
  createDocumentListKey,
  DOCUMENT_VIEWS,
  type DocumentDetail,
  type DocumentPage,
  type DocumentSummary,
  type DocumentView,
} from './documents';

export function getDocumentView(document: DocumentSummary): DocumentView {
  if (document.deletedAt) {
    return 'trash';
  }
  return document.status === 'archived' ? 'archive' : 'postbox';
}

/** Writes `documents` to their cached details and moves each into the cached list of its view. */
export function writeDocumentsToCache(
  queryClient: QueryClient,
  accountId: string,
  documents: DocumentSummary[],
): void {
  // `dataUpdatedAt` is kept, because the offline indicator shows it as the time of the last sync.
  function updateQuery<Data>(
    queryKey: QueryKey,
    updateData: (data: Data) => Data,
  ) {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData<Data>(queryKey, data => data && updateData(data), {
      updatedAt,
    });
  }

  for (const document of documents) {
    updateQuery<DocumentDetail>(
      createDocumentKey(accountId, document.id),
      detail => ({ ...detail, ...document }),
    );
  }
  for (const view of DOCUMENT_VIEWS) {
    updateQuery<InfiniteData<DocumentPage>>(
      createDocumentListKey(accountId, view),
      list => ({ ...list, pages: mergeIntoPages(list.pages, view, documents) }),
    );
  }
}

/** Returns `pages` with each of `documents` at its sort position, or removed if it has left `view`. */
export function mergeIntoPages(
  pages: DocumentPage[],
  view: DocumentView,
  documents: DocumentSummary[],
): DocumentPage[] {
  const documentsById = new Map(
    documents.map(document => [document.id, document]),
  );
  const cachedIds = new Set(
    pages.flatMap(page => page.items.map(item => item.id)),
  );
  const isInView = (document: DocumentSummary) =>
    getDocumentView(document) === view;

  const updatedPages = pages.map(page => ({
    ...page,
    items: page.items
      .map(item => documentsById.get(item.id) ?? item)
      .filter(isInView),
  }));
  return documents
    .filter(document => isInView(document) && !cachedIds.has(document.id))
    .reduce(insertIntoPages, updatedPages);
}

/** A document that sorts after the loaded pages is left to the page that the server has yet to send. */
function insertIntoPages(
  pages: DocumentPage[],
  document: DocumentSummary,
): DocumentPage[] {
  const targetPage = pages.find(
    page =>
      page.nextCursor === null ||
      page.items.some(item => compareNewestFirst(document, item) <= 0),
  );
  return pages.map(page =>
    page === targetPage
      ? { ...page, items: [document, ...page.items].sort(compareNewestFirst) }
      : page,
  );
}

function compareNewestFirst(
  first: DocumentSummary,
  second: DocumentSummary,
): number {
  return getSortTime(second) - getSortTime(first);
}

function getSortTime(document: DocumentSummary): number {
  return Date.parse(
    document.deletedAt ?? document.archivedAt ?? document.receivedAt,
  );
}
