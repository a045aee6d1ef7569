import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../api/ApiError';
import { createApiClient } from '../api/client';
import { useIsOnline } from '../api/useIsOnline';
import { useServices } from '../context/ServicesContext';
import type { Session } from '../services/sessionStorage';
import type { DeviceServices, KeyValueStore } from '../services/types';

/** Holds the tokens of signed-out sessions, separated by spaces, until the server revokes them. */
const STORAGE_KEY = 'session.queuedRevocations';
const RETRY_INTERVAL_MS = 30_000;

function loadTokens(store: KeyValueStore): string[] {
  return store.getItem(STORAGE_KEY)?.split(' ') ?? [];
}

function saveTokens(store: KeyValueStore, tokens: string[]): void {
  if (tokens.length > 0) {
    store.setItem(STORAGE_KEY, tokens.join(' '));
  } else {
    store.removeItem(STORAGE_KEY);
  }
}

export function queueRevocation(store: KeyValueStore, token: string): void {
  saveTokens(store, [...loadTokens(store), token]);
}

async function revokeToken(
  { apiUrl, keyValueStore }: DeviceServices,
  token: string,
): Promise<void> {
  const api = createApiClient({ baseUrl: apiUrl, token, onError: noop });
  const isRevoked = await api.post('/auth/sign-out').then(
    () => true,
    error => hasErrorCode(error, 'unauthenticated'),
  );
  if (isRevoked) {
    saveTokens(
      keyValueStore,
      loadTokens(keyValueStore).filter(other => other !== token),
    );
  }
}

/** Sends the queued revocations at start, on reconnecting and when `session` changes. */
export function useQueuedRevocations(session: Session | null): void {
  const services = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline || loadTokens(services.keyValueStore).length === 0) {
      return;
    }

    function revokeQueuedTokens() {
      for (const token of loadTokens(services.keyValueStore)) {
        revokeToken(services, token).catch(services.crashReporter.recordError);
      }
    }

    revokeQueuedTokens();
    const timer = setInterval(revokeQueuedTokens, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, isOnline, session]);
}
