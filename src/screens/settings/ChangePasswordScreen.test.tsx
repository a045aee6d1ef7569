import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

async function submitPasswords() {
  await fillFields({
    'Current password': 'old password',
    'New password': 'new password',
  });
  await pressButton('Save');
}

it('closes after the change without asking to discard', async () => {
  const { server } = await renderApp({ route: ['ChangePassword'] });
  server.respond('put', '/me/password');

  await submitPasswords();

  await screen.findByText('Password changed');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

it('marks a wrong current password', async () => {
  const { server } = await renderApp({ route: ['ChangePassword'] });
  server.fail('put', '/me/password', 422, 'wrong_password', {
    currentPassword: 'wrong_password',
  });

  await submitPasswords();

  expect(
    await screen.findByText('The password is not correct'),
  ).toBeOnTheScreen();
});
