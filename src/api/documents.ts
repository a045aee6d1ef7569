import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { filterPages } from './documentPages';
import type { DocumentView } from './documentViews';
import { waitForDocumentMutations } from './pendingRequests';
import { createAccountKey } from './queryKeys';
import type { ResponseBody } from './types';

export type DocumentPage = ResponseBody<'get', '/documents'>;
export type DocumentSummary = DocumentPage['items'][number];
export type DocumentDetail = ResponseBody<'get', '/documents/{document_id}'>;
export type DocumentStatus = DocumentSummary['status'];

export type PostboxCounts = ResponseBody<'get', '/documents/unread-count'>;

const NO_COUNTS: PostboxCounts = { count: 0, assignedCount: null };

export function createDocumentListKey(accountId: string, view: DocumentView) {
  return createAccountKey(accountId, 'documents', 'list', view);
}

export function createDocumentKey(accountId: string, documentId: string) {
  return createAccountKey(accountId, 'documents', 'detail', documentId);
}

export function createUnreadCountKey(accountId: string) {
  return createAccountKey(accountId, 'documents', 'unreadCount');
}

export function createTaxReturnsKey(accountId: string) {
  return createAccountKey(accountId, 'documents', 'taxReturns');
}

/** Returns the API path of a document's file, unedited original, viewer PDF or thumbnail. */
export function getDocumentFilePath(
  documentId: string,
  rendition: 'file' | 'original' | 'pdf' | 'thumbnail',
): string {
  return `/documents/${documentId}/${rendition}`;
}

export function flattenPages<Item>(
  data: InfiniteData<{ items: Item[] }, unknown>,
): Item[] {
  return data.pages.flatMap(page => page.items);
}

export function useDocuments(view: DocumentView) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const queryClient = useQueryClient();

  return useInfiniteQuery({
    queryKey: createDocumentListKey(accountId, view),
    queryFn: async ({ pageParam, signal }) => {
      await waitForDocumentMutations(queryClient, accountId);
      return api.get('/documents', {
        accountId,
        query: { view, cursor: pageParam },
        signal,
      });
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    // It compares by index, so it would copy, and thus render, every row below an inserted one.
    structuralSharing: false,
    ...((view === 'unread' || view === 'assigned') &&
      getSubsetOptions(queryClient, accountId, view)),
  });
}

/** A subset of the postbox starts from the cached postbox each time, so it also opens offline. */
function getSubsetOptions(
  queryClient: QueryClient,
  accountId: string,
  view: DocumentView,
) {
  const postbox = queryClient.getQueryState<
    InfiniteData<DocumentPage, string | undefined>
  >(createDocumentListKey(accountId, 'postbox'));

  return {
    initialData: () =>
      postbox?.data && {
        ...postbox.data,
        pages: filterPages(postbox.data.pages, view),
      },
    initialDataUpdatedAt: postbox?.dataUpdatedAt,
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  };
}

export function useDocument(documentId: string) {
  const api = useApi();
  const accountId = useActiveAccountId();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: createDocumentKey(accountId, documentId),
    queryFn: async ({ signal }) => {
      await waitForDocumentMutations(queryClient, accountId);
      return api.get('/documents/{document_id}', {
        accountId,
        path: { document_id: documentId },
        signal,
      });
    },
  });
}

/** Reads a document on demand. */
export function useDocumentLoader() {
  const api = useApi();
  const accountId = useActiveAccountId();
  return useMutation({
    mutationFn: (documentId: string) =>
      api.get('/documents/{document_id}', {
        accountId,
        path: { document_id: documentId },
      }),
  });
}

export function usePostboxCounts(): PostboxCounts {
  const api = useApi();
  const accountId = useActiveAccountId();
  const { data } = useQuery({
    queryKey: createUnreadCountKey(accountId),
    queryFn: ({ signal }) =>
      api.get('/documents/unread-count', { accountId, signal }),
  });

  return data ?? NO_COUNTS;
}

/** Returns whether the active account has another member. Only then does the server count assignments. */
export function useIsAccountShared(): boolean {
  return usePostboxCounts().assignedCount !== null;
}
