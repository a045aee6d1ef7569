import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { listOfflinePdfPaths } from '../services/offlineFiles';
import type { FilePath, KeyValueStore } from '../services/types';
import { parseJson } from '../utils/parseJson';
import { isAccessError } from './ApiError';
import { findOfflinePdfPath } from './offlineDocuments';
import { CACHE_VERSION, migrateQueryData } from './queryCacheMigrations';
import { isAccountKey } from './queryKeys';

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';

const MAX_ACCOUNT_QUERY_COUNT = 200;
const MAX_PAGE_COUNT = 3;

type DehydratedQuery = DehydratedState['queries'][number];

const querySchema = z.object({
  queryKey: z.array(z.unknown()),
  queryHash: z.string(),
  state: z.object({ dataUpdatedAt: z.number() }),
});

/** An unreadable cache becomes an empty one, whose `buster` matches no user. */
const cacheSchema = z
  .object({
    timestamp: z.number(),
    buster: z.string(),
    clientState: z.object({
      queries: z.array(
        z.custom<DehydratedQuery>(
          query => querySchema.safeParse(query).success,
        ),
      ),
    }),
  })
  .catch({ timestamp: 0, buster: '', clientState: { queries: [] } });

function createBuster(userId: string): string {
  return `${CACHE_VERSION}:${userId}`;
}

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

/**
 * Serialises the user's own queries, the details of the documents in `offlinePdfPaths`, and the
 * most recently updated of the other queries.
 */
function serializeBoundedCache(
  client: PersistedClient,
  offlinePdfPaths: (FilePath | null)[],
): string {
  const { queries } = client.clientState;
  const isPinned = ({ queryKey, state }: DehydratedQuery) =>
    !isAccountKey(queryKey) ||
    offlinePdfPaths.includes(findOfflinePdfPath(queryKey, state.data));
  const recentQueries = queries
    .filter(query => !isPinned(query))
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(0, MAX_ACCOUNT_QUERY_COUNT);

  return JSON.stringify({
    ...client,
    clientState: {
      mutations: [],
      queries: [...queries.filter(isPinned), ...recentQueries].map(
        prepareQuery,
      ),
    },
  });
}

function deserializeCache(json: string): PersistedClient {
  const { timestamp, buster, clientState } = cacheSchema.parse(parseJson(json));
  const [version, userId] = buster.split(':');
  const queries = clientState.queries.flatMap(query => {
    const data = migrateQueryData(
      Number(version),
      query.queryKey,
      query.state.data,
    );
    return data === undefined
      ? []
      : { ...query, state: { ...query.state, data } };
  });
  return {
    timestamp,
    buster: createBuster(userId),
    clientState: { mutations: [], queries },
  };
}

export function createQueryPersister(keyValueStore: KeyValueStore): Persister {
  return createAsyncStoragePersister({
    storage: keyValueStore,
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: client =>
      serializeBoundedCache(client, listOfflinePdfPaths(keyValueStore)),
    deserialize: deserializeCache,
  });
}

/** Returns the options that persist the cache of `userId`. A restore discards another user's cache. */
export function createPersistOptions(
  persister: Persister,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister,
    buster: createBuster(userId),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a query whose refetch failed, which is every query while offline.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined &&
        query.meta?.persist !== false &&
        !isAccessError(query.state.error),
    },
  };
}
