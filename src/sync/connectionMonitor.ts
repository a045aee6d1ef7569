import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import type { ApiError } from '../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { ApiPath } from '../api/types';
import type { DeviceServices } from '../services/types';

const HEALTH_PATH: ApiPath<'get'> = '/health';
const HEALTH_CHECK_INTERVAL_MS = 3000;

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
  let isChecking = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function publishState() {
    onlineManager.setOnline(isDeviceConnected && isServerReachable);
  }

  async function checkServer() {
    if (isChecking || !isDeviceConnected) {
      return;
    }
    clearTimeout(retryTimer);
    isChecking = true;
    isServerReachable = await axios
      .get(apiUrl + HEALTH_PATH, { timeout: REQUEST_TIMEOUT_MS })
      .then(
        () => true,
        () => false,
      );
    isChecking = false;
    if (!isRunning) {
      return;
    }
    publishState();
    if (!isServerReachable) {
      scheduleCheck();
    }
  }

  function scheduleCheck() {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(checkServer, HEALTH_CHECK_INTERVAL_MS);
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
        clearTimeout(retryTimer);
        unsubscribe();
      };
    },

    reportError({ code }: ApiError): void {
      if (!isRunning) {
        return;
      }
      if (code === 'offline') {
        isServerReachable = false;
        publishState();
        // Recovery refetches the failed query. The delay keeps one failing route from looping.
        scheduleCheck();
      } else if (code === 'timeout') {
        // One slow route does not make the server unreachable, so the health check decides.
        checkServer();
      }
    },
  };
}

export type ConnectionMonitor = ReturnType<typeof createConnectionMonitor>;
