import type { Links } from '../../src/services/types';
import { setSwitch } from '../deviceSwitches';

const SYSTEM_BROWSER_WINDOW_NAME = 'system-browser';
const prefix = `${location.origin}/`;
const linkChannel = new BroadcastChannel('app-links');

/** Returns the app link in the address bar and removes it, so that a reload does not repeat it. */
export function consumeLocationLink(): string | null {
  const url = location.href;
  history.replaceState(null, '', prefix);
  return url === prefix ? null : url;
}

/** Whether this window was opened by `openInBrowser` and then redirected to an app link. */
export function isSystemBrowser(): boolean {
  return window.name === SYSTEM_BROWSER_WINDOW_NAME;
}

export function forwardLinkToOpener() {
  linkChannel.postMessage(location.href);
  window.close();
}

export function createLinks(): Links {
  const initialUrl = consumeLocationLink();
  return {
    prefix,
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      const handleMessage = (event: MessageEvent<string>) =>
        listener(event.data);
      linkChannel.addEventListener('message', handleMessage);
      return () => linkChannel.removeEventListener('message', handleMessage);
    },
    async openInBrowser(url) {
      window.open(url, SYSTEM_BROWSER_WINDOW_NAME);
    },
    async openSystemSettings() {
      // eslint-disable-next-line no-alert -- The dialog stands in for the Settings app.
      const isAllowed = window.confirm(
        'Settings: allow Couvert to use the camera?',
      );
      setSwitch('cameraPermission', isAllowed ? 'granted' : 'denied');
    },
  };
}
