import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { waitForDocumentMutations } from './pendingRequests';
import { createAccountKey } from './queryKeys';
import type { ResponseBody } from './types';

export type DocumentPage = ResponseBody<'get', '/documents'>;
export type DocumentSummary = DocumentPage['items'][number];
export type DocumentDetail = ResponseBody<'get', '/documents/{document_id}'>;
export type DocumentStatus = DocumentSummary['status'];

export const DOCUMENT_VIEWS = ['postbox', 'archive', 'trash'] as const;

export type DocumentView = (typeof DOCUMENT_VIEWS)[number];

export function createDocumentListKey(accountId: string, view: DocumentView) {
  return createAccountKey(accountId, 'documents', 'list', view);
}

export function createDocumentKey(accountId: string, documentId: string) {
  return createAccountKey(accountId, 'documents', 'detail', documentId);
}

export function createUnreadCountKey(accountId: string) {
  return createAccountKey(accountId, 'documents', 'unreadCount');
}

/** Returns the API path of a document's original (`file`), viewer PDF or thumbnail. */
export function getDocumentFilePath(
  documentId: string,
  rendition: 'file' | 'pdf' | 'thumbnail',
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
  });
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

export function useUnreadCount(): number {
  const api = useApi();
  const accountId = useActiveAccountId();
  const { data } = useQuery({
    queryKey: createUnreadCountKey(accountId),
    queryFn: ({ signal }) =>
      api.get('/documents/unread-count', { accountId, signal }),
  });

  return data?.count ?? 0;
}
