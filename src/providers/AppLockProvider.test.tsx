import { screen } from '@testing-library/react-native';

import { mockAppState } from '../../test/appState';
import { pressButton } from '../../test/formActions';
import { renderApp } from '../../test/renderApp';
import { renderLockedApp } from '../../test/renderLockedApp';

const LOCKED_TITLE = 'Couvert is locked';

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
  const { unlockApp, changeAppState } = await renderLockedApp(60);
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
  const { unlockApp, services, changeAppState } = await renderLockedApp();
  await unlockApp();

  await changeAppState('inactive');

  expect(screen.getByTestId('app-switcher-cover')).toBeOnTheScreen();
  expect(services.appLock.setAppSwitcherCovered).toHaveBeenLastCalledWith(true);
});

it('neither covers nor locks the app while the lock is off', async () => {
  const changeAppState = mockAppState();
  await renderApp();

  await changeAppState('inactive', 'background');

  expect(screen.queryByTestId('app-switcher-cover')).toBeNull();
  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});
