import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../test/deferred';
import { createMockServer } from '../../test/mockServer';
import { NO_UPCOMING_DATES } from '../../test/prepareApp';
import { renderLockedApp } from '../../test/renderLockedApp';

const SWITCH = { name: 'App lock' };

it('prompts by itself only once, although the prompt leaves the foreground', async () => {
  const { authenticateUser, changeAppState } = await renderLockedApp(0);

  await changeAppState('background', 'active');

  expect(authenticateUser).toHaveBeenCalledTimes(1);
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
  const { services, unlockApp, changeAppState } = await renderLockedApp(60, {
    server,
  });
  const { requestPermission } = services.notifications;
  requestPermission.mockImplementation(async () => {});
  await unlockApp();
  await waitFor(() => expect(requestPermission).toHaveBeenCalled());

  await changeAppState('background', 'active');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
