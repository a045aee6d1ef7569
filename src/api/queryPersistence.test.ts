import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createTestServices } from '../../test/createTestServices';
import { cacheOfflineFile } from '../services/offlineFiles';
import { ApiError } from './ApiError';
import { createDocumentKey } from './documents';
import { getOfflinePdfPath } from './offlineDocuments';
import { createQueryClient } from './queryClient';
import { ACCOUNTS_KEY, createAccountKey } from './queryKeys';
import {
  createPersistOptions,
  createQueryPersister,
  QUERY_CACHE_STORAGE_KEY,
} from './queryPersistence';

const DAY_MS = 24 * 60 * 60 * 1000;
const queryKey = createAccountKey('account-1', 'documents');

/** Saves `queryClient` for `user-1` and returns the client of a later app start. */
async function restartWithCache(
  queryClient: QueryClient,
  { userId = 'user-1', elapsedDays = 0, services = createTestServices() } = {},
) {
  const persister = createQueryPersister(services.keyValueStore);
  await persistQueryClientSave({
    queryClient,
    ...createPersistOptions(persister, 'user-1'),
  });

  jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() + elapsedDays * DAY_MS);
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(persister, userId),
  });
  return restoredClient;
}

function createClientWithData(data: unknown) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKey, data);
  return queryClient;
}

afterEach(() => jest.restoreAllMocks());

it('restores data after 29 days without a start', async () => {
  const restored = await restartWithCache(createClientWithData('letters'), {
    elapsedDays: 29,
  });

  expect(restored.getQueryData(queryKey)).toBe('letters');
});

it('restores data as stale', async () => {
  const restored = await restartWithCache(createClientWithData('letters'));

  expect(restored.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

it('restores data whose refetch failed, without the error', async () => {
  const queryClient = createClientWithData('letters');
  await queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiError('offline')),
  });

  const restored = await restartWithCache(queryClient);

  expect(restored.getQueryState(queryKey)).toMatchObject({
    data: 'letters',
    error: null,
  });
});

it('discards the cache of another user', async () => {
  const restored = await restartWithCache(createClientWithData('letters'), {
    userId: 'user-2',
  });

  expect(restored.getQueryData(queryKey)).toBeUndefined();
});

it.each([
  '{"buster',
  'null',
  '{"timestamp":1,"buster":"2:user-1","clientState":{"queries":[7]}}',
])('starts empty from the unreadable cache %j', async json => {
  const { keyValueStore } = createTestServices();
  const queryClient = createQueryClient();
  keyValueStore.setItem(QUERY_CACHE_STORAGE_KEY, json);

  await persistQueryClientRestore({
    queryClient,
    ...createPersistOptions(createQueryPersister(keyValueStore), 'user-1'),
  });

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('skips data that the server has denied since', async () => {
  const queryClient = createClientWithData('letters');
  await queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(new ApiError('document_not_found', 404)),
  });

  expect(
    (await restartWithCache(queryClient)).getQueryData(queryKey),
  ).toBeUndefined();
});

it('skips a query that opts out', async () => {
  const queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => 'letters',
    meta: { persist: false },
  });

  expect(
    (await restartWithCache(queryClient)).getQueryData(queryKey),
  ).toBeUndefined();
});

it('keeps the first three pages of a paged list', async () => {
  const restored = await restartWithCache(
    createClientWithData({
      pages: [1, 2, 3, 4],
      pageParams: [null, 'b', 'c', 'd'],
    }),
  );

  expect(restored.getQueryData(queryKey)).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

describe('with 201 account queries', () => {
  function createFullClient() {
    const queryClient = createQueryClient();
    queryClient.setQueryData(ACCOUNTS_KEY, 'accounts', { updatedAt: 1 });
    for (let index = 0; index <= 200; index++) {
      queryClient.setQueryData([...queryKey, index], index, {
        updatedAt: 100 + index,
      });
    }
    return queryClient;
  }

  it('drops only the least recently updated one', async () => {
    const restored = await restartWithCache(createFullClient());

    expect(restored.getQueryData([...queryKey, 0])).toBeUndefined();
    expect(restored.getQueriesData({ queryKey })).toHaveLength(200);
  });

  it('keeps an older document whose PDF is on the phone', async () => {
    const services = createTestServices();
    const queryClient = createFullClient();
    const documentKey = createDocumentKey('account-1', 'document-1');
    const document = { id: 'document-1', renditionVersion: 1 };
    queryClient.setQueryData(documentKey, document, { updatedAt: 1 });
    await cacheOfflineFile(
      services,
      getOfflinePdfPath('account-1', document),
      async () => 1,
    );

    const restored = await restartWithCache(queryClient, { services });

    expect(restored.getQueryData(documentKey)).toEqual(document);
  });

  it('keeps the account list, although it is older', async () => {
    expect(
      (await restartWithCache(createFullClient())).getQueryData(ACCOUNTS_KEY),
    ).toBe('accounts');
  });
});
