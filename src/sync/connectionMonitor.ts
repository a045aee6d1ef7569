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
 * Creates the source of React Query's online state. A failed request or the loss of the network
 * sets it offline. The server is then polled, and its response alone sets it online, because the
 * device's network state can be stale.
 */
export function createConnectionMonitor({
  apiUrl,
  connectivity,
}: Pick<DeviceServices, 'apiUrl' | 'connectivity'>) {
  let isRunning = false;
  let isDeviceConnected = true;
  let isServerReachable = true;
  let pendingCheck: {
    controller: AbortController;
    completion: Promise<void>;
  } | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelChecks() {
    clearTimeout(retryTimer);
    pendingCheck?.controller.abort();
    pendingCheck = null;
  }

  function setServerReachable(isReachable: boolean) {
    cancelChecks();
    isServerReachable = isReachable;
    if (!isReachable) {
      // Recovery refetches the failed query. The delay keeps one failing route from looping.
      retryTimer = setTimeout(checkServer, HEALTH_CHECK_INTERVAL_MS);
    }
    onlineManager.setOnline(isReachable);
  }

  function checkServer(): Promise<void> {
    if (!pendingCheck) {
      const controller = new AbortController();
      const completion = fetchIsReachable(apiUrl, controller.signal).then(
        isReachable => {
          if (!controller.signal.aborted) {
            setServerReachable(isReachable);
          }
        },
      );
      pendingCheck = { controller, completion };
    }
    return pendingCheck.completion;
  }

  function handleConnectivityChange(isConnected: boolean) {
    const hasLostNetwork = isDeviceConnected && !isConnected;
    isDeviceConnected = isConnected;
    if (hasLostNetwork) {
      setServerReachable(false);
    } else if (!isServerReachable) {
      // A check on the previous network can stay pending until its timeout.
      cancelChecks();
      checkServer();
    }
  }

  return {
    /** Starts monitoring and returns the function that stops it. */
    startMonitoring(): () => void {
      isRunning = true;
      onlineManager.setOnline(isServerReachable);
      const unsubscribe = connectivity.subscribe(handleConnectivityChange);
      return () => {
        isRunning = false;
        cancelChecks();
        unsubscribe();
      };
    },

    /** Resolves to false only if the device reports no network and a health check fails too. */
    async confirmNetwork(): Promise<boolean> {
      if (isRunning && !isDeviceConnected && !isServerReachable) {
        await checkServer();
      }
      return isDeviceConnected || isServerReachable;
    },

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
