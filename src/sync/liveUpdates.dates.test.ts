import { QueryClient } from '@tanstack/react-query';

import { ACCOUNT_ID } from '../../test/factories/accounts';
import { emitSocketEvent } from '../../test/mockSocket';
import type { ApiClient } from '../api/client';
import { UPCOMING_DATES_KEY } from '../api/queryKeys';
import { connectLiveUpdates } from './liveUpdates';

let queryClient: QueryClient;
let disconnect: () => void;

function countRefetches() {
  return jest
    .mocked(queryClient.invalidateQueries)
    .mock.calls.filter(([filters]) => filters?.queryKey === UPCOMING_DATES_KEY)
    .length;
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  jest.spyOn(queryClient, 'invalidateQueries');
  disconnect = connectLiveUpdates({
    apiUrl: 'https://api.couvert.test',
    token: 'token',
    api: {} as ApiClient,
    queryClient,
    invalidate: async () => {},
  });
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

it('refetches the upcoming dates every three seconds during an import of 500 documents', async () => {
  for (let index = 0; index < 500; index++) {
    emitSocketEvent('account_event', {
      type: 'document_changed',
      accountId: ACCOUNT_ID,
    });
    await jest.advanceTimersByTimeAsync(60);
  }

  expect(countRefetches()).toBe(10);
});

it('refetches the upcoming dates at once after a reconnection', async () => {
  emitSocketEvent('connect');
  await jest.advanceTimersByTimeAsync(0);

  expect(countRefetches()).toBe(1);
});
