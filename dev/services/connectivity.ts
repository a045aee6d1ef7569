import axios, { AxiosError } from 'axios';

import type { Connectivity } from '../../src/services/types';
import { getSwitch } from '../deviceSwitches';

const CONNECTIVITY_EVENTS = ['online', 'offline', 'storage'];

/** The value `offline` of the switch also fails every request. `stale` only reports no network. */
export function createConnectivity(): Connectivity {
  const sendRequest = axios.getAdapter('xhr');
  axios.defaults.adapter = config =>
    getSwitch('connectivity') === 'offline'
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))
      : sendRequest(config);

  return {
    subscribe(listener) {
      const notifyListener = () =>
        listener(navigator.onLine && getSwitch('connectivity') === 'online');
      notifyListener();
      CONNECTIVITY_EVENTS.forEach(type =>
        window.addEventListener(type, notifyListener),
      );
      return () =>
        CONNECTIVITY_EVENTS.forEach(type =>
          window.removeEventListener(type, notifyListener),
        );
    },
  };
}
