import {
  appLockDelaySelected,
  appLockSwitched,
} from '../src/store/preferencesSlice';
import { createAppStore } from '../src/store/store';
import { mockAppState } from './appState';
import { createTestServices } from './createTestServices';
import { pressButton } from './formActions';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Starts the app with the lock on. The user cancels every prompt, unless a test overrides that. */
export async function renderLockedApp(
  delaySeconds = 60,
  options: RenderAppOptions = {},
) {
  const changeAppState = mockAppState();
  const services = createTestServices();
  const store = createAppStore(services.keyValueStore);
  store.dispatch(appLockSwitched(true));
  store.dispatch(appLockDelaySelected(delaySeconds));
  const { authenticateUser } = services.deviceAuthentication;
  authenticateUser.mockResolvedValue(false);

  async function unlockApp() {
    authenticateUser.mockResolvedValueOnce(true);
    await pressButton('Unlock with Face ID');
  }

  /** Advances the uptime only, as if the user had also set the wall clock back. */
  async function leaveApp(seconds: number) {
    await changeAppState('background');
    const { getUptimeMs } = services.appLock;
    getUptimeMs.mockReturnValue(getUptimeMs() + seconds * 1000);
    await changeAppState('active');
  }

  const context = await renderApp({ ...options, services });
  return { ...context, authenticateUser, changeAppState, unlockApp, leaveApp };
}
