import { screen } from '@testing-library/react-native';
import {
  buildBusinessAccount,
  buildProfile,
  CHALLENGE,
} from '../../../../test/factories/accounts';
import {
  enterCode,
  fillFields,
  pressButton,
} from '../../../../test/formActions';
import { renderApp, type RenderAppOptions } from '../../../../test/renderApp';

const NEW_EMAIL = 'lena@keller.example';
const LETTER_NOTICE = 'A new name needs a new letter';

function renderSettings(options: RenderAppOptions = {}) {
  return renderApp({ route: ['Tabs', { screen: 'Settings' }], ...options });
}

async function submitNewEmail() {
  await pressButton('Change e-mail address');
  await fillFields({
    'New e-mail address': NEW_EMAIL,
    'Current password': 'my password',
  });
  await pressButton('Send code');
}

it('shows the new name in Settings', async () => {
  const { server } = await renderSettings();
  server.respond('patch', '/me', buildProfile({ name: 'Lena Keller' }));
  await pressButton('Change name');
  await fillFields({ 'Full name': 'Lena Keller' });

  await pressButton('Save');

  expect(await screen.findByText('Lena Keller')).toBeOnTheScreen();
});

it('warns the owner of a private account of the new letter', async () => {
  await renderApp({ route: ['ChangeName'] });

  expect(await screen.findByText(LETTER_NOTICE)).toBeOnTheScreen();
});

it('names no letter to a user without an own private account', async () => {
  const account = buildBusinessAccount({ type: 'private', role: 'member' });

  await renderApp({
    route: ['ChangeName'],
    accounts: [account],
    activeAccountId: account.id,
  });

  await screen.findByLabelText('Full name');
  expect(screen.queryByText(LETTER_NOTICE)).toBeNull();
});

it('shows the new address in Settings after its code', async () => {
  const { server } = await renderSettings();
  server.respond('post', '/me/email', CHALLENGE);
  server.respond(
    'post',
    '/me/email/confirm',
    buildProfile({ email: NEW_EMAIL }),
  );
  await submitNewEmail();

  await enterCode('123456');

  await screen.findByText('E-mail address changed');
  expect(screen.getByText(/lena\W*@\W*keller/)).toBeOnTheScreen();
});

it('marks a wrong password and keeps the typed address', async () => {
  const { server } = await renderSettings();
  server.fail('post', '/me/email', 422, 'wrong_password', {
    password: 'wrong_password',
  });

  await submitNewEmail();

  await screen.findByText('The password is not correct');
  expect(screen.getByDisplayValue(NEW_EMAIL)).toBeOnTheScreen();
});

it('stops a recovery from its banner', async () => {
  const { server } = await renderApp({
    profile: buildProfile({ recoveryUsableFrom: '2027-01-16T23:00:00Z' }),
  });
  server.respond('delete', '/me/recovery', buildProfile());
  await screen.findByText(/From 17\.01\.2027/);

  await pressButton('Stop recovery');

  await screen.findByText('Recovery stopped');
  expect(screen.queryByText(/From 17\.01\.2027/)).toBeNull();
});
