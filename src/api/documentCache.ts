import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';

import {
  type CachedPage,
  mergeIntoPages,
  removeFromPages,
} from './documentPages';
import {
  createDocumentKey,
  createDocumentListKey,
  type DocumentDetail,
  type DocumentSummary,
} from './documents';
import { DOCUMENT_VIEWS, type DocumentView } from './documentViews';
import { createSearchHitsKey, type SearchHit } from './search';

/** Writes `documents` to their cached details and moves each into the cached list of its view. */
export function writeDocumentsToCache(
  queryClient: QueryClient,
  accountId: string,
  documents: DocumentSummary[],
): void {
  for (const document of documents) {
    updateQueries<DocumentDetail>(
      queryClient,
      createDocumentKey(accountId, document.id),
      detail => ({ ...detail, ...document }),
    );
  }
  const rows = documents.map(omitLargeFields);
  updateLists(queryClient, accountId, (pages, view) =>
    mergeIntoPages(pages, view, rows),
  );
}

export function removeDocumentsFromLists(
  queryClient: QueryClient,
  accountId: string,
  documentIds: string[],
): void {
  updateLists(queryClient, accountId, (pages, view) =>
    removeFromPages(pages, view, documentIds),
  );
}

/** Updates the cached search hits for `documents`, and removes those that are in the trash. */
export function writeDocumentsToSearchHits(
  queryClient: QueryClient,
  accountId: string,
  documents: DocumentSummary[],
): void {
  const rows = documents.map(omitLargeFields);
  updateQueries<InfiniteData<{ items: SearchHit[] }>>(
    queryClient,
    createSearchHitsKey(accountId),
    results => ({
      ...results,
      pages: results.pages.map(page => ({
        ...page,
        items: page.items
          .map(hit => updateHit(hit, rows))
          .filter(hit => !hit.document.deletedAt),
      })),
    }),
  );
}

/** A changed title or sender loses its highlights, which only the server can compute. */
function updateHit(hit: SearchHit, documents: DocumentSummary[]): SearchHit {
  const document = documents.find(({ id }) => id === hit.document.id);
  if (!document) {
    return hit;
  }
  return {
    ...hit,
    document,
    title:
      document.title === hit.document.title
        ? hit.title
        : [{ text: document.title, isMatch: false }],
    sender:
      document.senderName === hit.document.senderName
        ? hit.sender
        : [{ text: document.senderName ?? '', isMatch: false }],
  };
}

/** Keeps the unbounded fields of a detail out of the lists, which are persisted. */
function omitLargeFields(
  document: DocumentSummary & Partial<DocumentDetail>,
): DocumentSummary {
  const row = { ...document };
  delete row.comments;
  delete row.history;
  delete row.mail;
  return row;
}

function updateLists(
  queryClient: QueryClient,
  accountId: string,
  updatePages: (pages: CachedPage[], view: DocumentView) => CachedPage[],
) {
  for (const view of DOCUMENT_VIEWS) {
    updateQueries<InfiniteData<CachedPage>>(
      queryClient,
      createDocumentListKey(accountId, view),
      list => ({ ...list, pages: updatePages(list.pages, view) }),
    );
  }
}

/**
 * Changes only the data of the queries under `queryKey`. `setQueriesData` would also mark them as
 * fresh, although their other rows are as old as before.
 */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.data) {
      query.setState({ data: updateData(query.state.data as Data) });
    }
  }
}
