import { screen } from '@testing-library/react-native';
import {
  buildBusinessAccount,
  buildMember,
  BUSINESS_ACCOUNT_ID,
} from '../../../test/factories/accounts';
import { fillFields, pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderComponent } from '../../../test/renderComponent';
import type { Account } from '../../api/accounts';
import type { Member } from '../../api/members';
import { BusinessAccountScreen } from './BusinessAccountScreen';

const INVITEE: Partial<Member> = {
  status: 'invited',
  name: null,
  userId: null,
  email: 'eva@lindhorn.example',
};
const MEMBER_ROLE: Partial<Account> = {
  role: 'member',
  permissions: ['pay_invoices'],
};

async function renderBusiness(
  member: Partial<Member> = {},
  account: Partial<Account> = {},
) {
  const server = createMockServer();
  server.respond('get', '/members', { items: [buildMember(member)] });
  server.respond('get', '/bank-accounts', { items: [] });
  const context = await renderComponent(<BusinessAccountScreen />, {
    server,
    accounts: [buildBusinessAccount(account)],
  });
  await screen.findByText('Members');
  return context;
}

it('shows a member the list without any action', async () => {
  await renderBusiness({ canManage: false }, MEMBER_ROLE);

  expect(screen.getByText('Nadia Caflisch')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

it('removes the invite action when the admin is demoted', async () => {
  const { server } = await renderBusiness();
  server.respond('get', '/accounts', {
    items: [buildBusinessAccount(MEMBER_ROLE)],
  });

  await server.emitAccountEvent({
    type: 'member_changed',
    accountId: BUSINESS_ACCOUNT_ID,
  });

  await screen.findByText('Starter plan · You are a member');
  expect(screen.queryByText('Invite by e-mail')).toBeNull();
});

describe('inviting', () => {
  async function sendInvitation() {
    await pressButton('Invite by e-mail');
    await fillFields({ 'E-mail': ' jonas@lindhorn.example' });
    await pressButton('Send invitation');
  }

  it('defaults to a member who may not pay invoices', async () => {
    const { server } = await renderBusiness();
    server.respond('post', '/members', buildMember(INVITEE));

    await sendInvitation();

    await screen.findByText('Invitation sent');
    expect(server.getRequests('post', '/members')[0].body).toEqual({
      email: 'jonas@lindhorn.example',
      role: 'member',
      access: 'full',
      mayPayInvoices: false,
      clientId: expect.any(String),
    });
  });

  it('gives an admin full access, whatever was chosen before', async () => {
    const { server, user } = await renderBusiness();
    server.respond('post', '/members', buildMember(INVITEE));
    await pressButton('Invite by e-mail');
    await fillFields({ 'E-mail': 'jonas@lindhorn.example' });

    await user.press(screen.getByRole('radio', { name: /^Read only/ }));
    await user.press(screen.getByRole('tab', { name: 'Admin' }));
    await pressButton('Send invitation');

    await screen.findByText('Invitation sent');
    expect(server.getRequests('post', '/members')[0].body).toMatchObject({
      role: 'admin',
      access: 'full',
    });
  });

  it('marks the address of an existing member', async () => {
    const { server } = await renderBusiness();
    server.fail('post', '/members', 422, 'invalid_input', {
      email: 'already_member',
    });

    await sendInvitation();

    expect(
      await screen.findByText('This person is already a member'),
    ).toBeOnTheScreen();
  });

  it('shows the role message after a 403', async () => {
    const { server } = await renderBusiness();
    server.fail('post', '/members', 403, 'role_forbidden');

    await sendInvitation();

    expect(
      await screen.findByText(/Your role does not allow this/),
    ).toBeOnTheScreen();
  });
});

describe('a member', () => {
  async function openMemberSheet() {
    const context = await renderBusiness();
    context.server.respond('patch', '/members/{member_id}', buildMember());
    await pressButton(/Nadia Caflisch/);
    return context;
  }

  it('has Change role disabled until the selection differs', async () => {
    await openMemberSheet();

    expect(
      await screen.findByRole('button', { name: 'Change role' }),
    ).toBeDisabled();
  });

  it('can be limited to assigned mail', async () => {
    const { server, user } = await openMemberSheet();

    await user.press(await screen.findByRole('radio', { name: /^Only mail/ }));
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(server.getRequests('patch', '/members/{member_id}')[0].body).toEqual(
      { access: 'assigned' },
    );
  });

  it('cannot be allowed to pay with read-only access', async () => {
    const { user } = await openMemberSheet();

    await user.press(await screen.findByRole('radio', { name: /^Read only/ }));

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('can become an admin', async () => {
    const { server, user } = await openMemberSheet();

    await user.press(await screen.findByRole('tab', { name: 'Admin' }));
    await pressButton('Change role');

    await screen.findByText('Changes saved');
    expect(server.getRequests('patch', '/members/{member_id}')).toMatchObject([
      { path: '/members/member-2', body: { role: 'admin' } },
    ]);
  });

  it('keeps the permission that another admin removed during a role change', async () => {
    const { server, user } = await openMemberSheet();
    await user.press(await screen.findByRole('tab', { name: 'Admin' }));
    server.respond('get', '/members', {
      items: [buildMember({ mayPayInvoices: false })],
    });
    await server.emitAccountEvent({
      type: 'member_changed',
      accountId: BUSINESS_ACCOUNT_ID,
    });
    await screen.findByRole('switch', { checked: false });

    await pressButton('Change role');

    await screen.findByText('Changes saved');
    expect(server.getRequests('patch', '/members/{member_id}')[0].body).toEqual(
      { role: 'admin' },
    );
  });

  it('can be saved again after a lost response', async () => {
    const { server, user } = await openMemberSheet();
    server.timeOut('patch', '/members/{member_id}');
    await user.press(await screen.findByRole('tab', { name: 'Admin' }));
    await pressButton('Change role');
    const savedMember = buildMember({ role: 'admin', mayPayInvoices: false });
    server.respond('get', '/members', { items: [savedMember] });
    await server.emitAccountEvent({
      type: 'member_changed',
      accountId: BUSINESS_ACCOUNT_ID,
    });
    await screen.findByRole('switch', { checked: false });
    server.respond('patch', '/members/{member_id}', savedMember);

    await pressButton('Change role');

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  });

  it('can lose the pay permission', async () => {
    const { server, user } = await openMemberSheet();

    await user.press(
      await screen.findByRole('switch', { name: 'May pay invoices' }),
    );
    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(server.getRequests('patch', '/members/{member_id}')[0].body).toEqual(
      { mayPayInvoices: false },
    );
  });

  it('leaves the list after a confirmed revocation', async () => {
    const { server } = await openMemberSheet();
    server.respond('delete', '/members/{member_id}');
    server.respond('get', '/members', { items: [] });

    await pressButton('Revoke access');
    await screen.findByText(/Nadia Caflisch loses access/);
    await pressButton('Revoke access');

    await screen.findByText('Access revoked');
    expect(screen.queryByText('Nadia Caflisch')).toBeNull();
  });
});

describe('an invitation', () => {
  it('can be sent again after it has expired', async () => {
    const { server } = await renderBusiness({
      ...INVITEE,
      isInvitationExpired: true,
    });
    server.respond(
      'post',
      '/members/{member_id}/resend-invitation',
      buildMember(INVITEE),
    );

    await pressButton(/Expired/);
    await pressButton('Resend invitation');

    expect(await screen.findByText('Invitation sent')).toBeOnTheScreen();
  });

  it('offers to save a changed role in place of resending', async () => {
    const { user } = await renderBusiness(INVITEE);

    await pressButton(/eva@lindhorn.example/);
    await user.press(await screen.findByRole('tab', { name: 'Admin' }));

    expect(screen.getByRole('button', { name: 'Change role' })).toBeEnabled();
    expect(screen.queryByText('Resend invitation')).toBeNull();
  });

  it('can be withdrawn', async () => {
    const { server } = await renderBusiness(INVITEE);
    server.respond('delete', '/members/{member_id}');

    await pressButton(/eva@lindhorn.example/);
    await pressButton('Withdraw invitation');
    await screen.findByText(/will stop working/);
    await pressButton('Withdraw invitation');

    expect(await screen.findByText('Invitation withdrawn')).toBeOnTheScreen();
  });
});
