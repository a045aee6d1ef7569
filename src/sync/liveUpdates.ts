import type { QueryClient } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { getCachedAccounts } from '../api/accounts';
import { ApiError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import {
  ACCOUNT_EVENT_TYPES,
  type AccountEvent,
  changesUpcomingDates,
  type InvalidateAfterEvents,
} from '../api/invalidation';
import { restartQueries } from '../api/pendingRequests';
import {
  ACCOUNTS_KEY,
  PROFILE_KEY,
  UPCOMING_DATES_KEY,
} from '../api/queryKeys';

/** One incoming bill causes several events. Those within this window share their refetches. */
const BATCH_WINDOW_MS = 150;
/** The upcoming dates span all accounts, so an import refetches them at most this often. */
const UPCOMING_DATES_DELAY_MS = 3000;
const RECONNECT_DELAY_MS = 5000;

/**
 * Collects events and refetches for them in batches. A batch starts only after the previous one
 * has finished, so a steady stream of events cannot keep cancelling its own refetches.
 */
function createEventBatcher(invalidate: InvalidateAfterEvents) {
  const pendingEvents: AccountEvent[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flushEvents() {
    const events = pendingEvents.splice(0);
    const accountIds = new Set(events.map(event => event.accountId));
    await Promise.all(
      [...accountIds].map(accountId =>
        invalidate(
          accountId,
          events.filter(event => event.accountId === accountId),
        ),
      ),
    );
    timer =
      pendingEvents.length > 0
        ? setTimeout(flushEvents, BATCH_WINDOW_MS)
        : undefined;
  }

  return {
    addEvent(event: AccountEvent) {
      pendingEvents.push(event);
      timer ??= setTimeout(flushEvents, BATCH_WINDOW_MS);
    },
    discardEvents() {
      pendingEvents.length = 0;
      clearTimeout(timer);
    },
  };
}

interface LiveUpdateOptions {
  apiUrl: string;
  token: string;
  api: ApiClient;
  queryClient: QueryClient;
  invalidate: InvalidateAfterEvents;
}

/** Keeps `queryClient` current from the server's events. Returns the disconnect function. */
export function connectLiveUpdates({
  apiUrl,
  token,
  api,
  queryClient,
  invalidate,
}: LiveUpdateOptions): () => void {
  const batcher = createEventBatcher(invalidate);
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });

  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let upcomingDatesTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnectionLoss() {
    // This request reveals the cause: a revoked session or an unreachable server.
    queryClient.invalidateQueries(
      { queryKey: ACCOUNTS_KEY },
      { cancelRefetch: false },
    );
    // Socket.IO reconnects by itself, except after the server has refused or closed the socket.
    if (!socket.active) {
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  }

  function refetchProfile() {
    restartQueries(queryClient, PROFILE_KEY);
  }

  function refetchUpcomingDates() {
    clearTimeout(upcomingDatesTimer);
    upcomingDatesTimer = undefined;
    restartQueries(queryClient, UPCOMING_DATES_KEY);
  }

  socket.on('account_event', (event: AccountEvent) => {
    batcher.addEvent(event);
    if (changesUpcomingDates(event)) {
      upcomingDatesTimer ??= setTimeout(
        refetchUpcomingDates,
        UPCOMING_DATES_DELAY_MS,
      );
    }
  });
  socket.on('profile_changed', refetchProfile);
  socket.on('session_revoked', () =>
    api.reportError(new ApiError('unauthenticated', 401)),
  );
  socket.on('connect', () => {
    // The server does not replay the events that it emitted while the socket was closed.
    refetchProfile();
    refetchUpcomingDates();
    for (const { id: accountId } of getCachedAccounts(queryClient)) {
      ACCOUNT_EVENT_TYPES.forEach(type =>
        batcher.addEvent({ accountId, type }),
      );
    }
  });
  socket.on('disconnect', handleConnectionLoss);
  socket.on('connect_error', handleConnectionLoss);

  return () => {
    clearTimeout(reconnectTimer);
    clearTimeout(upcomingDatesTimer);
    socket.off();
    socket.disconnect();
    batcher.discardEvents();
  };
}
