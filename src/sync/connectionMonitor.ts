import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import type { ApiError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import { isApiResponse } from '../api/responseMarker';
import type { ApiPath } from '../api/types';
import type { DeviceServices } from '../services/types';

const HEALTH_PATH: ApiPath<'get'> = '/health';
const HEALTH_CHECK_INTERVAL_MS = 3000;

function fetchIsReachable(
  apiUrl: string,
  signal: AbortSignal,
): Promise<boolean> {
  return axios
    .get(apiUrl + HEALTH_PATH, { timeout: REQUEST_TIMEOUT_MS, signal })
    .then(
      ({ headers }) => isApiResponse('get', headers),
      () => false,
    );
}

/**
 * Creates the source of React Query's online state: the device has a network and the server is
 * reachable. An unreachable server is polled until it answers.
 */
export function createConnectionMonitor({
  apiUrl,
  connectivity,
}: Pick<DeviceServices, 'apiUrl' | 'connectivity'>) {
  let isRunning = false;
  let isDeviceConnected = true;
  let isServerReachable = true;
  let pendingCheck: AbortController | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishState() {
    onlineManager.setOnline(isDeviceConnected && isServerReachable);
  }

  function cancelChecks() {
    clearTimeout(retryTimer);
    pendingCheck?.abort();
    pendingCheck = null;
  }

  function setServerReachable(isReachable: boolean) {
    cancelChecks();
    isServerReachable = isReachable;
    if (!isReachable) {
      // Recovery refetches the failed query. The delay keeps one failing route from looping.
      retryTimer = setTimeout(checkServer, HEALTH_CHECK_INTERVAL_MS);
    }
    publishState();
  }

  async function checkServer() {
    if (pendingCheck || !isDeviceConnected) {
      return;
    }
    pendingCheck = new AbortController();
    const { signal } = pendingCheck;
    const isReachable = await fetchIsReachable(apiUrl, signal);
    if (!signal.aborted) {
      setServerReachable(isReachable);
    }
  }

  return {
    /** Starts monitoring and returns the function that stops it. */
    startMonitoring(): () => void {
      isRunning = true;
      const unsubscribe = connectivity.subscribe(isConnected => {
        isDeviceConnected = isConnected;
        publishState();
        if (!isServerReachable) {
          checkServer();
        }
      });
      return () => {
        isRunning = false;
        cancelChecks();
        unsubscribe();
      };
    },

    /** Requests are sent whenever the device has a network, even while the server is unreachable. */
    hasNetwork: () => isDeviceConnected,

    reportSuccess(): void {
      // A health check that began during an outage can stay pending until its timeout.
      if (pendingCheck) {
        setServerReachable(true);
      }
    },

    reportError({ code }: ApiError): void {
      if (!isRunning) {
        return;
      }
      if (code === 'offline' && isServerReachable) {
        setServerReachable(false);
      } else if (code === 'timeout') {
        // One slow route does not make the server unreachable, so the health check decides.
        checkServer();
      }
    },
  };
}

export type ConnectionMonitor = ReturnType<typeof createConnectionMonitor>;
