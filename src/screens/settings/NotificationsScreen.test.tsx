import { screen, waitFor } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { NotificationsScreen } from './NotificationsScreen';

function findNewMailSwitch() {
  return screen.findByRole('switch', { name: /New mail/ });
}

it('moves a switch before the server answers', async () => {
  const { server, user } = await renderComponent(<NotificationsScreen />);
  server.hold('patch', '/me/notifications');

  await user.press(await findNewMailSwitch());

  await waitFor(() =>
    expect(screen.getByRole('switch', { name: /New mail/ })).not.toBeChecked(),
  );
  expect(server.getRequests('patch', '/me/notifications')[0].body).toEqual({
    newMail: false,
  });
});

it('moves the switch back when saving fails', async () => {
  const { server, user } = await renderComponent(<NotificationsScreen />);
  server.fail('patch', '/me/notifications', 503, 'unavailable');

  await user.press(await findNewMailSwitch());

  await screen.findByText(/Couvert is unavailable/);
  expect(
    await screen.findByRole('switch', { name: /New mail/, checked: true }),
  ).toBeOnTheScreen();
});
