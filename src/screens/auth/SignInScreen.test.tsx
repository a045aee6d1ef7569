import { screen } from '@testing-library/react-native';
import { CHALLENGE, SESSION } from '../../../test/factories/accounts';
import { enterCode, fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

const RESENDABLE_CHALLENGE = { ...CHALLENGE, resendAfterSeconds: 0 };

function renderSignIn() {
  return renderApp({ signedIn: false, route: ['SignIn'] });
}

function renderCodeStep(challenge = CHALLENGE) {
  return renderApp({
    signedIn: false,
    route: [
      'SignInCode',
      { purpose: 'sign-in', email: 'lena@braendli.example', challenge },
    ],
  });
}

async function submitCredentials(email = 'lena@braendli.example') {
  await fillFields({ 'E-mail': email, Password: ' long password ' });
  await pressButton('Sign in');
}

describe('credentials', () => {
  it('trims the e-mail address but not the password', async () => {
    const { server } = await renderSignIn();
    server.respond('post', '/auth/sign-in', CHALLENGE);

    await submitCredentials('  lena@braendli.example ');

    await screen.findByText('Enter your sign-in code');
    expect(server.getRequests('post', '/auth/sign-in')[0].body).toEqual({
      email: 'lena@braendli.example',
      password: ' long password ',
      clientId: expect.any(String),
    });
  });

  it('explains wrong credentials', async () => {
    const { server } = await renderSignIn();
    server.fail('post', '/auth/sign-in', 422, 'invalid_credentials');

    await submitCredentials();

    expect(
      await screen.findByText(
        'The e-mail address or the password is not correct.',
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the input after a timeout', async () => {
    const { server } = await renderSignIn();
    server.timeOut('post', '/auth/sign-in');

    await submitCredentials();

    await screen.findByText(/taking too long/);
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'lena@braendli.example',
    );
  });
});

describe('code step', () => {
  it('opens the Account Picker on the last digit', async () => {
    const { server } = await renderCodeStep();
    server.respond('post', '/auth/sign-in/confirm', SESSION);

    await enterCode('482 719');

    expect(await screen.findByText('Hello, Lena')).toBeOnTheScreen();
    expect(server.getRequests('post', '/auth/sign-in/confirm')[0].body).toEqual(
      {
        challengeId: 'challenge-1',
        code: '482719',
        clientId: expect.any(String),
      },
    );
  });

  it('stores the token in the keychain', async () => {
    const { server, services } = await renderCodeStep();
    server.respond('post', '/auth/sign-in/confirm', SESSION);

    await enterCode('482719');

    await screen.findByText('Hello, Lena');
    expect(await services.secureStore.getItem('session.token')).toBe(
      'session-token',
    );
  });

  it("switches to the user's saved language", async () => {
    const { server } = await renderCodeStep();
    server.respond('post', '/auth/sign-in/confirm', {
      ...SESSION,
      language: 'fr',
    });

    await enterCode('482719');

    expect(await screen.findByText(/^Bonjour/)).toBeOnTheScreen();
  });

  it('repeats its client id after a lost response', async () => {
    const { server } = await renderCodeStep();
    server.timeOut('post', '/auth/sign-in/confirm');
    await enterCode('482719');
    await screen.findByText(/taking too long/);
    server.respond('post', '/auth/sign-in/confirm', SESSION);

    await pressButton('Confirm');

    await screen.findByText('Hello, Lena');
    const [first, second] = server.getRequests('post', '/auth/sign-in/confirm');
    expect(second.body).toEqual(first.body);
  });

  it('clears the digits and the error for a new code', async () => {
    const { server } = await renderCodeStep(RESENDABLE_CHALLENGE);
    server.fail('post', '/auth/sign-in/confirm', 422, 'code_expired');
    server.respond('post', '/auth/resend-code', CHALLENGE);
    await enterCode('482719');
    await screen.findByText(/This code has expired/);

    await pressButton('Send a new code');

    await screen.findByText('We sent you a new code');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(screen.queryByText(/This code has expired/)).toBeNull();
  });

  it('clears a wrong code', async () => {
    const { server } = await renderCodeStep();
    server.fail('post', '/auth/sign-in/confirm', 422, 'wrong_code', {
      code: 'wrong_code',
    });

    await enterCode('000000');

    await screen.findByText('This code is not correct');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('offers no new code during the resend delay', async () => {
    await renderCodeStep({ ...CHALLENGE, resendAfterSeconds: 170 });

    expect(screen.getByText(/^Send a new code in 2:\d\d$/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Send a new code' }),
    ).toBeNull();
  });

  it('sends a new code after the delay', async () => {
    const { server } = await renderCodeStep(RESENDABLE_CHALLENGE);
    server.respond('post', '/auth/resend-code', CHALLENGE);

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function submitNewPassword() {
    await fillFields({ 'E-mail': 'lena@braendli.example' });
    await pressButton('Forgot your password?');
    await pressButton('Send code');
    await fillFields({
      '6-digit code': '482719',
      'New password': 'another password',
    });
    await pressButton('Save and sign in');
  }

  it('signs in with the code and a new password', async () => {
    const { server } = await renderSignIn();
    server.respond('post', '/auth/password-reset', CHALLENGE);
    server.respond('post', '/auth/password-reset/confirm', SESSION);

    await submitNewPassword();

    expect(await screen.findByText('Hello, Lena')).toBeOnTheScreen();
  });

  it('clears only the code and its error for a new code', async () => {
    const { server } = await renderSignIn();
    server.respond('post', '/auth/password-reset', RESENDABLE_CHALLENGE);
    server.fail('post', '/auth/password-reset/confirm', 422, 'code_expired');
    server.respond('post', '/auth/resend-code', CHALLENGE);
    await submitNewPassword();
    await screen.findByText(/This code has expired/);

    await pressButton('Send a new code');

    await screen.findByText('We sent you a new code');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(screen.queryByText(/This code has expired/)).toBeNull();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      'another password',
    );
  });

  it('explains an expired code', async () => {
    const { server } = await renderSignIn();
    server.respond('post', '/auth/password-reset', CHALLENGE);
    server.fail('post', '/auth/password-reset/confirm', 422, 'code_expired');

    await submitNewPassword();

    expect(
      await screen.findByText('This code has expired. Request a new one.'),
    ).toBeOnTheScreen();
  });
});
