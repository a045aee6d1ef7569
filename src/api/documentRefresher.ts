import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { ApiError } from './ApiError';
import type { ApiClient } from './client';
import {
  removeDocumentsFromLists,
  writeDocumentsToCache,
  writeDocumentsToSearchHits,
} from './documentCache';
import {
  createDocumentKey,
  createTaxReturnsKey,
  createUnreadCountKey,
  type DocumentDetail,
} from './documents';
import type { Invoice, InvoiceDetail } from './invoices';
import {
  isMutatingDocuments,
  restartQueries,
  waitForCacheState,
} from './pendingRequests';
import { createAccountKey } from './queryKeys';
import { createSearchHitsKey } from './search';
import type { Schemas } from './types';

/** For more documents than this, refetching the lists takes fewer requests. */
const MAX_DOCUMENT_COUNT = 10;

export type RefreshDocuments = (documentIds: string[]) => Promise<void>;

/**
 * Returns a function that reads documents of `accountId` by id and writes them to the cached
 * lists, details and search hits, without refetching any page.
 */
export function createDocumentRefresher(
  queryClient: QueryClient,
  api: ApiClient,
  accountId: string,
): RefreshDocuments {
  const queryCache = queryClient.getQueryCache();
  const documentsKey = createAccountKey(accountId, 'documents');
  const searchKey = createSearchHitsKey(accountId);
  const invoicesKey = createAccountKey(accountId, 'invoices');
  const staleIds = new Set<string>();
  let lastRefresh = Promise.resolve();

  function listTargetQueries() {
    return [
      [...documentsKey, 'list'],
      [...documentsKey, 'detail'],
      searchKey,
    ].flatMap(queryKey => queryCache.findAll({ queryKey }));
  }

  function isIdle() {
    return (
      !isMutatingDocuments(queryClient, accountId) &&
      listTargetQueries().every(query => query.state.fetchStatus === 'idle')
    );
  }

  /** Resolves to null for a document that no longer exists. */
  async function fetchDocument(documentId: string) {
    try {
      return await api.get('/documents/{document_id}', {
        accountId,
        path: { document_id: documentId },
      });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'document_not_found') {
        return null;
      }
      throw error;
    }
  }

  async function refreshStaleDocuments(): Promise<void> {
    await waitForCacheState(queryClient, isIdle);
    const documentIds = [...staleIds];
    staleIds.clear();
    if (documentIds.length === 0) {
      return;
    }
    const queries = listTargetQueries();
    const isOnScreen = queries.some(query => query.isActive());
    if (!isOnScreen || documentIds.length > MAX_DOCUMENT_COUNT) {
      return refetchLists();
    }

    const dataBeforeRead = new Set(queries.map(query => query.state.data));
    const documents = await Promise.all(documentIds.map(fetchDocument)).catch(
      () => null,
    );
    // After a failed read, the lists either recover or show that they are out of date.
    if (!documents) {
      return refetchLists();
    }
    const isCacheUnchanged = listTargetQueries().every(query =>
      dataBeforeRead.has(query.state.data),
    );
    // A mutation or a fetch that overlaps the read is newer than it, or would overwrite it.
    if (!isIdle() || !isCacheUnchanged) {
      documentIds.forEach(id => staleIds.add(id));
      return refreshStaleDocuments();
    }
    await applyDocuments(documentIds, documents);
  }

  async function applyDocuments(
    documentIds: string[],
    documents: (DocumentDetail | null)[],
  ) {
    const existingDocuments = documents.filter(document => document !== null);
    const deletedIds = documentIds.filter((_, index) => !documents[index]);
    writeDocumentsToCache(queryClient, accountId, existingDocuments);
    writeDocumentsToSearchHits(queryClient, accountId, existingDocuments);
    removeDocumentsFromLists(queryClient, accountId, deletedIds);

    // A document can match other searches now, and an invoice repeats its document's title.
    for (const queryKey of [searchKey, invoicesKey]) {
      queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    }
    const refetchedKeys = [
      createUnreadCountKey(accountId),
      createTaxReturnsKey(accountId),
      ...deletedIds.map(id => createDocumentKey(accountId, id)),
      ...listInvoiceDetailKeys(documentIds),
      ...listOutdatedInvoiceListKeys(existingDocuments),
    ];
    await Promise.all(
      refetchedKeys.map(queryKey => restartQueries(queryClient, queryKey)),
    );
  }

  function listInvoiceDetailKeys(documentIds: string[]) {
    return queryClient
      .getQueriesData<InvoiceDetail>({ queryKey: [...invoicesKey, 'detail'] })
      .filter(([, detail]) =>
        documentIds.some(id => id === detail?.invoice.documentId),
      )
      .map(([queryKey]) => queryKey);
  }

  /** An invoice's row shows the assignee and the latest comment of its document. */
  function listOutdatedInvoiceListKeys(documents: DocumentDetail[]) {
    const isOutdated = (invoice: Invoice) =>
      documents.some(
        ({ id, assignee, commentCount }) =>
          id === invoice.documentId &&
          (assignee?.id !== invoice.assignee?.id ||
            commentCount !== invoice.commentCount),
      );
    return queryClient
      .getQueriesData<InfiniteData<Schemas['InvoicePage']>>({
        queryKey: [...invoicesKey, 'list'],
      })
      .filter(([, list]) =>
        list?.pages.some(page => page.items.some(isOutdated)),
      )
      .map(([queryKey]) => queryKey);
  }

  async function refetchLists() {
    await Promise.all(
      [documentsKey, searchKey, invoicesKey].map(queryKey =>
        restartQueries(queryClient, queryKey),
      ),
    );
  }

  return documentIds => {
    documentIds.forEach(id => staleIds.add(id));
    // Refreshes run one at a time, so that responses are written in the order of their requests.
    lastRefresh = lastRefresh.then(
      refreshStaleDocuments,
      refreshStaleDocuments,
    );
    return lastRefresh;
  };
}
