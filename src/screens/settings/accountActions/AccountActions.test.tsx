import { screen, userEvent } from '@testing-library/react-native';
import {
  buildAccount,
  buildBusinessAccount,
  buildMember,
} from '../../../../test/factories/accounts';
import { fillFields, pressButton } from '../../../../test/formActions';
import { renderApp } from '../../../../test/renderApp';
import type { Account } from '../../../api/accounts';

const ADMIN_VIEW = buildBusinessAccount({
  permissions: ['edit_account', 'manage_members'],
  businessAddress: { street: 'Werkgasse 4', postcode: '3018', town: 'Bern' },
});
const OWNER_VIEW: Account = {
  ...ADMIN_VIEW,
  role: 'owner',
  permissions: [...ADMIN_VIEW.permissions, 'hand_over_account'],
};
const MEMBER_VIEW = buildBusinessAccount({ role: 'member', permissions: [] });

async function renderBusiness(
  account: Account,
  members = [buildMember({ role: 'admin' })],
) {
  const context = await renderApp({
    accounts: [buildAccount(), account],
    activeAccountId: account.id,
    route: ['Tabs', { screen: 'Settings' }],
  });
  context.server.respond('get', '/members', { items: members });
  return context;
}

it.each([
  [OWNER_VIEW, ['Edit name and address', 'Hand over the account']],
  [ADMIN_VIEW, ['Edit name and address', 'Leave this account']],
  [MEMBER_VIEW, ['Leave this account']],
  [{ ...MEMBER_VIEW, type: 'private' as const }, ['Leave this account']],
])('offers the actions of the role %#', async (account, expectedActions) => {
  await renderBusiness(account);

  const rows = await screen.findAllByText(/^(Edit name|Hand over|Leave this)/);

  expect(rows.map(row => row.props.children)).toEqual(expectedActions);
});

it.each([
  [{ 'Business name': 'Lindhorn AG' }, { name: 'Lindhorn AG' }],
  [
    { Town: 'Bümpliz' },
    { address: { street: 'Werkgasse 4', postcode: '3018', town: 'Bümpliz' } },
  ],
])('sends only the corrected part of %j', async (values, expectedBody) => {
  const { server } = await renderBusiness(ADMIN_VIEW);
  server.respond('patch', '/account', ADMIN_VIEW);
  await pressButton('Edit name and address');
  await fillFields(values);

  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(server.getRequests('patch', '/account')[0].body).toEqual(expectedBody);
});

it('warns that a correction withdraws a redirecting request', async () => {
  await renderBusiness({ ...ADMIN_VIEW, redirectStatus: 'requested' });

  await pressButton('Edit name and address');

  expect(
    await screen.findByText('This withdraws the redirecting request'),
  ).toBeOnTheScreen();
});

it('returns to the Account Picker after leaving', async () => {
  const { server } = await renderBusiness(MEMBER_VIEW);
  server.respond('delete', '/me/memberships/{joined_account_id}');
  server.respond('get', '/accounts', { items: [buildAccount()] });

  await pressButton('Leave this account');
  await pressButton('Leave account');

  await screen.findByText('Hello, Lena');
  expect(screen.queryByText('Atelier Lindhorn GmbH')).toBeNull();
});

it('lets the previous owner leave after the handover', async () => {
  const { server } = await renderBusiness(OWNER_VIEW);
  server.respond('post', '/account/handover', ADMIN_VIEW);
  await pressButton('Hand over the account');
  await userEvent.press(await screen.findByRole('radio', { name: /Nadia/ }));
  await fillFields({ 'Confirm with your password': 'my password' });
  server.respond('get', '/accounts', { items: [buildAccount(), ADMIN_VIEW] });

  await pressButton('Hand over');

  expect(await screen.findByText('Leave this account')).toBeOnTheScreen();
  expect(server.getRequests('post', '/account/handover')[0].body).toEqual({
    memberId: 'member-2',
    password: 'my password',
  });
});

it('asks for an admin when only members and invitations exist', async () => {
  await renderBusiness(OWNER_VIEW, [
    buildMember(),
    buildMember({ id: 'member-3', role: 'admin', status: 'invited' }),
  ]);

  await pressButton('Hand over the account');

  expect(await screen.findByText('No admin yet')).toBeOnTheScreen();
});
