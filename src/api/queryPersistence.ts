import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStore } from '../services/types';
import { isAccountKey } from './queryKeys';

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';

/** Increment it when a response changes shape, so that an updated app discards the old cache. */
const CACHE_VERSION = 1;
const MAX_ACCOUNT_QUERY_COUNT = 200;
const MAX_PAGE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Returns `query` as a stale success: the next start shows its data and refetches it. */
function prepareQuery(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Serialises the user's own queries and the most recently updated account queries. */
function serializeBoundedCache(client: PersistedClient): string {
  const { queries } = client.clientState;
  const userQueries = queries.filter(query => !isAccountKey(query.queryKey));
  const accountQueries = queries
    .filter(query => isAccountKey(query.queryKey))
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_ACCOUNT_QUERY_COUNT);

  return JSON.stringify({
    ...client,
    clientState: {
      mutations: [],
      queries: [...userQueries, ...accountQueries].map(prepareQuery),
    },
  });
}

export function createQueryPersister(keyValueStore: KeyValueStore): Persister {
  return createAsyncStoragePersister({
    storage: keyValueStore,
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: serializeBoundedCache,
  });
}

/** Returns the options that persist the cache of `userId`. A restore discards another user's cache. */
export function createPersistOptions(
  persister: Persister,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which is every query while offline.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}
