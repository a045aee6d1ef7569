import { getSwitch, subscribeToSwitches } from '../deviceSwitches';

/** react-native-web derives `AppState` from the page's visibility, which the switch overrides. */
export function connectAppStateSwitch() {
  Object.defineProperty(document, 'visibilityState', {
    get: () =>
      document.hidden || getSwitch('appState') === 'background'
        ? 'hidden'
        : 'visible',
  });
  let appState = getSwitch('appState');
  subscribeToSwitches(() => {
    if (getSwitch('appState') !== appState) {
      appState = getSwitch('appState');
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
