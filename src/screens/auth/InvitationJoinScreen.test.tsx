import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildBusinessAccount,
  buildInvitation,
  BUSINESS_ACCOUNT_ID,
  CHALLENGE,
  SESSION,
} from '../../../test/factories/accounts';
import { enterCode, fillFields, pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import type { Invitation } from '../../api/invitations';

const LINK = 'couvert://invitation/token-1';
const TITLE = 'Join Atelier Lindhorn GmbH';
const BUSINESS_SWITCHER = 'Switch account, current: Atelier Lindhorn GmbH';
const OWN_INVITATION = { email: 'lena@braendli.example', hasLogin: true };

function createInvitingServer(invitation: Partial<Invitation> = {}) {
  const server = createMockServer();
  server.respond('post', '/invitations/preview', buildInvitation(invitation));
  return server;
}

function launchFromLink(options: RenderAppOptions) {
  const services = createTestServices();
  services.links.getInitialUrl.mockResolvedValue(LINK);
  return renderApp({ services, signedIn: false, ...options });
}

async function submitNewLogin() {
  await fillFields({
    'Full name': 'Nadia Caflisch',
    'Choose a password': 'long password',
  });
  await pressButton('Join business account');
}

it('shows the business and the role on a cold start', async () => {
  await launchFromLink({ server: createInvitingServer({ role: 'admin' }) });

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Role: Admin')).toBeOnTheScreen();
});

it('opens the business postbox after name and password', async () => {
  const server = createInvitingServer();
  server.respond('post', '/invitations/join', {
    ...SESSION,
    accountId: BUSINESS_ACCOUNT_ID,
  });
  await launchFromLink({ server, accounts: [buildBusinessAccount()] });

  await submitNewLogin();

  expect(await screen.findByLabelText(BUSINESS_SWITCHER)).toBeOnTheScreen();
});

it.each([
  [409, 'invitation_expired', 'This invitation has expired'],
  [409, 'invitation_used', 'This invitation has already been used'],
  [409, 'invitation_revoked', 'This invitation was withdrawn'],
  [404, 'invitation_not_found', 'This invitation link is not valid'],
] as const)('explains %i %s', async (status, code, title) => {
  const server = createMockServer();
  server.fail('post', '/invitations/preview', status, code);

  await launchFromLink({ server });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('offers Sign in for a used invitation', async () => {
  const server = createMockServer();
  server.fail('post', '/invitations/preview', 409, 'invitation_used');
  await launchFromLink({ server });

  await screen.findByText('This invitation has already been used');
  await pressButton('Sign in');

  expect(await screen.findByText('Sign in to Couvert')).toBeOnTheScreen();
});

it('offers Sign in when the form finds the invitation used', async () => {
  const { server } = await launchFromLink({ server: createInvitingServer() });
  await screen.findByText(TITLE);
  server.fail('post', '/invitations/join', 409, 'invitation_used');
  server.fail('post', '/invitations/preview', 409, 'invitation_used');

  await submitNewLogin();

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

it('reopens after an invitee with a login has signed in', async () => {
  const server = createInvitingServer(OWN_INVITATION);
  server.respond('post', '/auth/sign-in', CHALLENGE);
  server.respond('post', '/auth/sign-in/confirm', SESSION);
  await launchFromLink({ server });

  await pressButton('Sign in to accept');
  await fillFields({ Password: 'long password' });
  await pressButton('Sign in');
  await enterCode('482719');

  expect(
    await screen.findByText(/Your password stays the same/),
  ).toBeOnTheScreen();
});

it('switches a running, signed-in app to the business', async () => {
  const server = createInvitingServer(OWN_INVITATION);
  server.respond('post', '/invitations/accept', buildBusinessAccount());
  const { services } = await renderApp({ server });

  await act(async () => services.links.emitUrl(LINK));
  await pressButton('Join business account');

  expect(await screen.findByLabelText(BUSINESS_SWITCHER)).toBeOnTheScreen();
});

it('offers the form once another user has signed out', async () => {
  const { services } = await renderApp({ server: createInvitingServer() });
  await act(async () => services.links.emitUrl(LINK));
  await screen.findByText(/You are signed in as lena@braendli.example/);

  await pressButton('Sign out');

  expect(await screen.findByLabelText('Choose a password')).toBeOnTheScreen();
});

it('stays closed after the user has closed it', async () => {
  await launchFromLink({
    server: createInvitingServer(),
    signedIn: true,
    activeAccountId: null,
  });

  await pressButton('Close');
  await pressButton(/Lena Brändli/);

  expect(
    await screen.findByLabelText('Switch account, current: Private'),
  ).toBeOnTheScreen();
});

describe('pasted link', () => {
  async function pasteLink(link: string) {
    const context = await renderApp({
      server: createInvitingServer(),
      signedIn: false,
      route: ['SignIn'],
    });
    await pressButton('I have an invitation');
    await fillFields({ 'Invitation link': link });
    await pressButton('Continue');
    return context;
  }

  it('opens the invitation of the link in the e-mail', async () => {
    const { server } = await pasteLink(
      ' <https://couvert.example/web/invitation/aB3-_x?language=de> ',
    );

    await screen.findByText(TITLE);
    expect(server.getRequests('post', '/invitations/preview')[0].body).toEqual({
      token: 'aB3-_x',
    });
  });

  it('rejects other text', async () => {
    await pasteLink('https://couvert.example');

    expect(
      await screen.findByText('Paste the whole link from the e-mail'),
    ).toBeOnTheScreen();
  });
});
