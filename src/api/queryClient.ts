import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { ApiError } from './ApiError';
import { scheduleNotification } from './notificationScheduler';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { persist?: boolean };
  }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  notifyManager.setScheduler(scheduleNotification);
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        // Cached data stays readable offline until the session ends.
        gcTime: Infinity,
        refetchOnReconnect: true,
      },
      // The default mode pauses an offline mutation and runs it later, which a payment must not do.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
