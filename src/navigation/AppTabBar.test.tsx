import { screen } from '@testing-library/react-native';
import { createMockServer } from '../../test/mockServer';
import { renderApp } from '../../test/renderApp';

it('starts on the Postbox tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Postbox' })).toBeSelected();
});

it('selects a pressed tab', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByText('Postbox e-mail address')).toBeOnTheScreen();
});

it('includes the unread count in the name of the Postbox tab', async () => {
  const server = createMockServer();
  server.respond('get', '/documents/unread-count', {
    count: 2,
    assignedCount: null,
  });

  await renderApp({ server });

  expect(
    await screen.findByRole('tab', { name: 'Postbox, 2 unread' }),
  ).toBeOnTheScreen();
});
