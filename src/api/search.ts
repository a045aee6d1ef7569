import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';

import { useActiveAccountId } from '../context/ActiveAccountIdContext';
import { useApi } from './ApiContext';
import { flattenPages } from './documents';
import { createAccountKey } from './queryKeys';
import type { RequestBody, ResponseBody } from './types';

export const TYPING_DEBOUNCE_MS = 200;
/** Every pause in typing creates a query, so unused results are released early. */
const UNUSED_RESULT_LIFETIME_MS = 60_000;

export type SearchFilters = NonNullable<
  RequestBody<'post', '/search'>['filters']
>;
export type SearchCriteria = { query: string; filters: SearchFilters };
export type SearchHit = ResponseBody<'post', '/search'>['items'][number];
export type TextSegment = SearchHit['snippet'][number];

/** Returns the prefix of every query key that holds pages of search hits. */
export function createSearchHitsKey(accountId: string) {
  return createAccountKey(accountId, 'search', 'hits');
}

function useSearchOptions(criteria: SearchCriteria) {
  const api = useApi();
  const accountId = useActiveAccountId();

  return infiniteQueryOptions({
    queryKey: [...createSearchHitsKey(accountId), criteria],
    queryFn: ({ pageParam, signal }) =>
      api.post('/search', {
        accountId,
        body: { ...criteria, cursor: pageParam },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

/** Keeps the previous hits on screen while the hits for changed `criteria` load. */
export function useSearch(criteria: SearchCriteria) {
  return useInfiniteQuery({
    ...useSearchOptions(criteria),
    placeholderData: keepPreviousData,
    gcTime: UNUSED_RESULT_LIFETIME_MS,
    meta: { persist: false },
  });
}

export function usePartnerDocuments(partnerId: string) {
  return useInfiniteQuery(
    useSearchOptions({ query: '', filters: { partnerId } }),
  );
}

/** Queries the size, name and download path of a ZIP archive of all hits. */
export function useExportSummary(criteria: SearchCriteria) {
  const api = useApi();
  const accountId = useActiveAccountId();

  return useQuery({
    queryKey: createAccountKey(accountId, 'search', 'export', criteria),
    queryFn: ({ signal }) =>
      api.post('/exports', { accountId, body: criteria, signal }),
    gcTime: 0,
    meta: { persist: false },
  });
}
