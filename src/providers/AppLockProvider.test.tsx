import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { mockAppState } from '../../test/appState';
import { createTestServices } from '../../test/createTestServices';
import { createDeferred } from '../../test/deferred';
import { createDocumentServer } from '../../test/documentServer';
import { ACCOUNT_ID } from '../../test/factories/accounts';
import { buildDocument, DOCUMENT_ID } from '../../test/factories/documents';
import { createPickedFile } from '../../test/factories/uploads';
import { pressButton } from '../../test/formActions';
import { waitForLiveUpdates } from '../../test/liveUpdates';
import { createMockServer } from '../../test/mockServer';
import { NO_UPCOMING_DATES } from '../../test/prepareApp';
import { renderApp, type RenderAppOptions } from '../../test/renderApp';
import { shareFiles } from '../../test/shareFiles';
import { navigationRef } from '../navigation/navigationRef';
import type { PickerResult } from '../services/types';
import {
  appLockDelaySelected,
  appLockSwitched,
} from '../store/preferencesSlice';
import { createAppStore } from '../store/store';

const LOCKED_TITLE = 'Couvert is locked';
const SWITCH = { name: 'App lock' };

let changeAppState: ReturnType<typeof mockAppState>;

beforeEach(() => {
  changeAppState = mockAppState();
});

/** Starts the app with the lock on. The user cancels every prompt, unless a test overrides that. */
async function renderLockedApp(
  delaySeconds = 60,
  options: RenderAppOptions = {},
) {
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
  return { ...context, authenticateUser, unlockApp, leaveApp };
}

it('starts locked, and hides the content from screen readers', async () => {
  await renderLockedApp();

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: /Postbox/ })).toBeNull();
});

it('shows the content after a successful authentication', async () => {
  const { unlockApp } = await renderLockedApp();

  await unlockApp();

  expect(await screen.findByRole('tab', { name: /Postbox/ })).toBeOnTheScreen();
});

it('prompts by itself only once, although the prompt leaves the foreground', async () => {
  const { authenticateUser } = await renderLockedApp(0);

  await changeAppState('background', 'active');

  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

it('stays locked and says so when the authentication fails', async () => {
  const { authenticateUser } = await renderLockedApp();
  authenticateUser.mockRejectedValueOnce(new Error('BIOMETRIC_LOCKOUT'));

  await pressButton('Unlock with Face ID');

  expect(await screen.findByText(/could not confirm/)).toBeOnTheScreen();
  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it('signs out from the lock screen', async () => {
  await renderLockedApp();

  await pressButton('Sign out');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it('reveals no hidden toast after a sign-out from the lock screen', async () => {
  const { server } = await renderLockedApp();
  server.respond('get', '/accounts', { items: [] });
  await server.emitAccountEvent({
    type: 'membership_revoked',
    accountId: ACCOUNT_ID,
  });
  await screen.findByText(/no longer/, { includeHiddenElements: true });

  await pressButton('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText(/no longer/)).toBeNull();
});

it('stays unlocked after an absence shorter than the delay', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(60);
  await unlockApp();

  await leaveApp(59);

  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

it('locks after the delay, although the wall clock was set back', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(60);
  await unlockApp();

  await leaveApp(60);

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it('locks after the delay, although the uptime paused', async () => {
  const { unlockApp } = await renderLockedApp(60);
  await unlockApp();
  await changeAppState('background');
  const wallClock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 60_000);

  await changeAppState('active');
  wallClock.mockRestore();

  expect(screen.getByText(LOCKED_TITLE)).toBeOnTheScreen();
});

it('covers the app in the app switcher', async () => {
  const { unlockApp, services } = await renderLockedApp();
  await unlockApp();

  await changeAppState('inactive');

  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  expect(services.appLock.setAppSwitcherCovered).toHaveBeenLastCalledWith(true);
});

it('neither covers nor locks the app while the lock is off', async () => {
  await renderApp();

  await changeAppState('inactive', 'background');

  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

it('keeps typed text across the lock', async () => {
  const { unlockApp, leaveApp, user } = await renderLockedApp(0, {
    route: ['CreateBusinessAccount'],
  });
  await unlockApp();
  await user.type(await screen.findByLabelText('Business name'), 'Lindhorn');

  await leaveApp(1);
  await unlockApp();

  expect(await screen.findByDisplayValue('Lindhorn')).toBeOnTheScreen();
});

it('hides an open sheet until the app is unlocked', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(0, {
    route: ['Security'],
  });
  await unlockApp();
  await pressButton(/Lock after/);
  await screen.findByRole('radio', { name: '5 minutes' });

  await leaveApp(1);

  expect(screen.queryByRole('radio')).toBeNull();
});

it('announces nothing of a hidden screen', async () => {
  const { server } = await renderLockedApp();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  server.respond('get', '/accounts', { items: [] });

  await server.emitAccountEvent({
    type: 'membership_revoked',
    accountId: ACCOUNT_ID,
  });

  await screen.findByText(/no longer/, { includeHiddenElements: true });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

it('opens a link only after the unlock', async () => {
  const { services, server, unlockApp } = await renderLockedApp(60, {
    server: createDocumentServer({ documents: [buildDocument()] }),
  });
  await act(async () =>
    services.notifications.emitPress(
      `accounts/${ACCOUNT_ID}/documents/${DOCUMENT_ID}`,
    ),
  );
  expect(server.getRequests('get', '/documents/{document_id}')).toEqual([]);

  await unlockApp();

  expect(await screen.findByText('History')).toBeOnTheScreen();
});

it('opens a link above shared files that were already open before the lock', async () => {
  const { services, server, unlockApp, leaveApp } = await renderLockedApp(0, {
    server: createDocumentServer({ documents: [buildDocument()] }),
  });
  await unlockApp();
  await shareFiles(services, 'Rent.pdf');
  await screen.findByText('Rent.pdf');
  await leaveApp(1);
  await act(async () =>
    services.notifications.emitPress(
      `accounts/${ACCOUNT_ID}/documents/${DOCUMENT_ID}`,
    ),
  );

  await unlockApp();
  await waitForLiveUpdates(server);

  expect(navigationRef.getCurrentRoute()?.name).toBe('DocumentDetail');
});

it('turns the camera off below the lock screen', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(0, { route: ['Scan'] });
  await unlockApp();
  await screen.findByTestId('camera-view', { includeHiddenElements: true });

  await leaveApp(1);

  expect(
    screen.queryByTestId('camera-view', { includeHiddenElements: true }),
  ).toBeNull();
});

it('keeps captured pages across the lock', async () => {
  const { unlockApp, leaveApp } = await renderLockedApp(0, { route: ['Scan'] });
  await unlockApp();
  await pressButton('Capture page');
  await screen.findByText('Page 2');

  await leaveApp(1);
  await unlockApp();

  expect(await screen.findByText('Page 2')).toBeOnTheScreen();
});

it('keeps the files of a picker that returns to the lock screen', async () => {
  const { services, unlockApp, leaveApp } = await renderLockedApp(0);
  await unlockApp();
  const picker = createDeferred<PickerResult>();
  services.pickers.pickFiles.mockReturnValueOnce(picker.promise);
  await act(async () => navigationRef.navigate('Upload', { picker: 'files' }));
  const file = await createPickedFile(services, 'Rent.pdf');

  await leaveApp(1);
  await act(async () =>
    picker.resolve({ files: [file], unreadableFileNames: [] }),
  );
  await unlockApp();

  expect(await screen.findByText('Rent.pdf')).toBeOnTheScreen();
});

it('asks once when a prompt moves the app to the background, as on Android 10', async () => {
  const { unlockApp, leaveApp, authenticateUser, user } = await renderLockedApp(
    0,
    { route: ['Security'] },
  );
  await unlockApp();
  const prompt = createDeferred<boolean>();
  authenticateUser.mockClear().mockReturnValueOnce(prompt.promise);
  await user.press(await screen.findByRole('switch', SWITCH));

  await leaveApp(5);
  await act(async () => prompt.resolve(true));

  expect(await screen.findByRole('switch', SWITCH)).not.toBeChecked();
  expect(authenticateUser).toHaveBeenCalledTimes(1);
});

it('asks for the notification permission once, although that prompt covers the app', async () => {
  const server = createMockServer();
  server.respond('get', '/me/upcoming-dates', {
    ...NO_UPCOMING_DATES,
    hasOpenInvoices: true,
  });
  const { services, unlockApp } = await renderLockedApp(60, { server });
  const { requestPermission } = services.notifications;
  requestPermission.mockImplementation(async () => {});
  await unlockApp();
  await waitFor(() => expect(requestPermission).toHaveBeenCalled());

  await changeAppState('background', 'active');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

describe('the setting', () => {
  it('is stored after an authentication, and does not lock at once', async () => {
    const { user, services } = await renderApp({ route: ['Security'] });

    await user.press(await screen.findByRole('switch', SWITCH));
    await pressButton(/Lock after/);
    await user.press(await screen.findByRole('radio', { name: '5 minutes' }));

    expect(
      createAppStore(services.keyValueStore).getState().preferences,
    ).toMatchObject({ isAppLockEnabled: true, appLockDelaySeconds: 300 });
  });

  it('stays on when the user cancels the prompt', async () => {
    const { user, unlockApp } = await renderLockedApp(60, {
      route: ['Security'],
    });
    await unlockApp();

    await user.press(await screen.findByRole('switch', SWITCH));

    expect(screen.getByRole('switch', SWITCH)).toBeChecked();
  });

  it('is disabled on a phone without a screen lock', async () => {
    const services = createTestServices();
    services.deviceAuthentication.getMethod.mockResolvedValue('none');

    await renderApp({ services, route: ['Security'] });

    await waitFor(() =>
      expect(screen.getByRole('switch', SWITCH)).toBeDisabled(),
    );
  });
});
