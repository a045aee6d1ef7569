import { screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildBusinessAccount,
} from '../../../test/factories/accounts';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp } from '../../../test/renderApp';

const accounts = [buildAccount(), buildBusinessAccount()];

it('lists the private account with its plan and a business with the role', async () => {
  await renderApp({ accounts, activeAccountId: null });

  expect(await screen.findByText('Private · Free')).toBeOnTheScreen();
  expect(screen.getByText('Business · Admin')).toBeOnTheScreen();
});

it('opens the selected account', async () => {
  await renderApp({ accounts, activeAccountId: null });

  await pressButton(/Atelier Lindhorn/);

  expect(
    await screen.findByLabelText(
      'Switch account, current: Atelier Lindhorn GmbH',
    ),
  ).toBeOnTheScreen();
});

it('shows a placeholder while the accounts load', async () => {
  const server = createMockServer();
  server.hold('get', '/accounts');

  await renderApp({ server, activeAccountId: null });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it('retries after a timeout', async () => {
  const server = createMockServer();
  server.timeOut('get', '/accounts');
  await renderApp({ server, activeAccountId: null });
  await screen.findByText('This is taking too long');

  server.respond('get', '/accounts', { items: accounts });
  await pressButton('Try again');

  expect(await screen.findByText('Atelier Lindhorn GmbH')).toBeOnTheScreen();
});

it('lets a user without an account add one or delete the login', async () => {
  await renderApp({ accounts: [] });

  expect(
    await screen.findByRole('button', { name: 'Add a private account' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Delete my login' }),
  ).toBeOnTheScreen();
});

it.each([
  ['Change name', 'The postbox address stays the same.'],
  ['Change e-mail address', 'New e-mail address'],
  ['Security', 'Change password'],
])('lets a user without an account open %s', async (rowTitle, expectedText) => {
  await renderApp({ accounts: [] });

  await pressButton(rowTitle);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
