import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createTestServices } from '../../test/createTestServices';
import { ApiError } from './ApiError';
import { createQueryClient } from './queryClient';
import { ACCOUNTS_KEY, createAccountKey } from './queryKeys';
import { createPersistOptions, createQueryPersister } from './queryPersistence';

const DAY_MS = 24 * 60 * 60 * 1000;
const queryKey = createAccountKey('account-1', 'documents');

/** Saves `queryClient` for `user-1` and returns the client of a later app start. */
async function restartWithCache(
  queryClient: QueryClient,
  { userId = 'user-1', elapsedDays = 0 } = {},
) {
  const persister = createQueryPersister(createTestServices().keyValueStore);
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

  it('keeps the account list, although it is older', async () => {
    expect(
      (await restartWithCache(createFullClient())).getQueryData(ACCOUNTS_KEY),
    ).toBe('accounts');
  });
});
