import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../../test/createTestServices';
import { pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import { renderLockedApp } from '../../../../test/renderLockedApp';
import { createAppStore } from '../../../store/store';

const SWITCH = { name: 'App lock' };

it('stores the setting after an authentication, and does not lock at once', async () => {
  const { user, services } = await renderApp({ route: ['Security'] });

  await user.press(await screen.findByRole('switch', SWITCH));
  await pressButton(/Lock after/);
  await user.press(await screen.findByRole('radio', { name: '5 minutes' }));

  expect(
    createAppStore(services.keyValueStore).getState().preferences,
  ).toMatchObject({ isAppLockEnabled: true, appLockDelaySeconds: 300 });
});

it('keeps the lock on when the user cancels the prompt', async () => {
  const { user, unlockApp } = await renderLockedApp(60, {
    route: ['Security'],
  });
  await unlockApp();

  await user.press(await screen.findByRole('switch', SWITCH));

  expect(screen.getByRole('switch', SWITCH)).toBeChecked();
});

it('disables the switch on a phone without a screen lock', async () => {
  const services = createTestServices();
  services.deviceAuthentication.getMethod.mockResolvedValue('none');

  await renderApp({ services, route: ['Security'] });

  await waitFor(() =>
    expect(screen.getByRole('switch', SWITCH)).toBeDisabled(),
  );
});
