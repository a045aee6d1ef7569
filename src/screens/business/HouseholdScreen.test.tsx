import { screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildMember,
  buildProfile,
  buildSharedAccount,
} from '../../../test/factories/accounts';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp } from '../../../test/renderApp';
import type { Account } from '../../api/accounts';

async function renderHousehold(account: Account, memberCount = 1) {
  const server = createMockServer();
  const items = Array.from({ length: memberCount }, (_, index) =>
    buildMember({ id: `member-${index}`, canManage: false }),
  );
  server.respond('get', '/members', { items });
  const context = await renderApp({
    server,
    accounts: [account],
    route: ['Household'],
  });
  await screen.findByText('Members');
  return context;
}

it('warns the owner that earlier documents become visible', async () => {
  await renderHousehold(buildAccount());

  await pressButton('Invite by e-mail');

  expect(
    await screen.findByText(/All earlier documents become visible/),
  ).toBeOnTheScreen();
});

it('replaces that warning for assigned access', async () => {
  const { user } = await renderHousehold(buildAccount());
  await pressButton('Invite by e-mail');

  await user.press(await screen.findByRole('radio', { name: /^Only mail/ }));

  expect(
    screen.getByText(/only the documents that you assign/),
  ).toBeOnTheScreen();
});

it('disables inviting once four people share the postbox', async () => {
  await renderHousehold(buildAccount(), 5);

  expect(
    screen.getByRole('button', { name: 'Invite by e-mail' }),
  ).toBeDisabled();
});

it('offers a household member no invitation', async () => {
  await renderHousehold(buildSharedAccount());

  expect(screen.queryByText('Invite by e-mail')).toBeNull();
});

it('lists a shared postbox apart from the own private account', async () => {
  await renderApp({ accounts: [buildSharedAccount()], activeAccountId: null });

  expect(await screen.findByText('Shared · Member')).toBeOnTheScreen();
  expect(screen.getByText('Add a private account')).toBeOnTheScreen();
});

it('asks a household member without an address to add one', async () => {
  const server = createMockServer();
  server.respond(
    'get',
    '/me',
    buildProfile({ privateAddress: null, addressVerified: false }),
  );
  await renderApp({
    server,
    accounts: [buildSharedAccount({ needsAddressVerification: true })],
  });

  await pressButton(/add your own address/);
  await pressButton('Add your address');

  expect(
    await screen.findByText(/private postbox of your own/),
  ).toBeOnTheScreen();
});
