import type { QueryClient } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { getCachedAccounts } from '../api/accounts';
import {
  ACCOUNT_EVENT_TYPES,
  type AccountEvent,
  type AccountEventType,
  invalidateAfterEvent,
} from '../api/invalidation';
import { ACCOUNTS_KEY } from '../api/queryKeys';

/** One incoming bill causes several events. Those within this window share their refetches. */
const BATCH_WINDOW_MS = 150;
const RECONNECT_DELAY_MS = 5000;

/**
 * Collects events and refetches for them in batches. A batch starts only after the previous one
 * has finished, so a steady stream of events cannot keep cancelling its own refetches.
 */
function createEventBatcher(queryClient: QueryClient) {
  const typesByAccountId = new Map<string, Set<AccountEventType>>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function flushEvents() {
    const batch = [...typesByAccountId];
    typesByAccountId.clear();
    await Promise.all(
      batch.map(([accountId, types]) =>
        invalidateAfterEvent(queryClient, accountId, ...types),
      ),
    );
    timer =
      typesByAccountId.size > 0
        ? setTimeout(flushEvents, BATCH_WINDOW_MS)
        : undefined;
  }

  return {
    addEvent({ accountId, type }: AccountEvent) {
      typesByAccountId.set(
        accountId,
        new Set(typesByAccountId.get(accountId)).add(type),
      );
      timer ??= setTimeout(flushEvents, BATCH_WINDOW_MS);
    },
    discardEvents() {
      typesByAccountId.clear();
      clearTimeout(timer);
    },
  };
}

/** Keeps `queryClient` current from the server's account events. Returns the disconnect function. */
export function connectLiveUpdates(
  apiUrl: string,
  token: string,
  queryClient: QueryClient,
): () => void {
  const batcher = createEventBatcher(queryClient);
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });

  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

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

  socket.on('account_event', batcher.addEvent);
  socket.on('connect', () => {
    // The server does not replay the events that it emitted while the socket was closed.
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
    socket.off();
    socket.disconnect();
    batcher.discardEvents();
  };
}
