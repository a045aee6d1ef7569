import { act, screen } from '@testing-library/react-native';

import { ACCOUNT_ID } from '../../../test/factories/accounts';
import { buildBankAccount } from '../../../test/factories/payments';
import { fillFields, pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';

const COMPLETION_PATH = '/bank-consents/complete';
const CONSENT_RESULT = {
  accountId: ACCOUNT_ID,
  bankName: 'Bank Aarhorn',
  bankAccount: buildBankAccount(),
  offeredAccounts: null,
};

async function renderWithBanks(
  options: RenderAppOptions = { route: ['AddBank'] },
) {
  const server = createMockServer();
  server.respond('get', '/bank-accounts', { items: [] });
  server.respond('get', '/banks', {
    items: [
      { id: 'aarhorn', name: 'Bank Aarhorn', eBankingUrl: null },
      { id: 'lindtal', name: 'Sparkasse Lindtal', eBankingUrl: null },
    ],
  });
  server.respond('post', '/bank-consents', {
    authorizationUrl: 'https://bank.example/consent',
  });
  server.respond('post', COMPLETION_PATH, CONSENT_RESULT);
  const context = await renderApp({ ...options, server });
  const returnFromBank = (query: string) =>
    act(async () =>
      context.services.links.emitUrl(`couvert://bank-consent?${query}`),
    );
  return { ...context, returnFromBank };
}

it('opens the consent page of the chosen bank in the browser', async () => {
  const { user, services } = await renderWithBanks();
  await user.press(
    await screen.findByRole('radio', { name: 'Sparkasse Lindtal' }),
  );

  await pressButton('Continue to Sparkasse Lindtal');

  expect(services.links.openInBrowser).toHaveBeenCalledWith(
    'https://bank.example/consent',
  );
});

it('finds a bank despite a typo', async () => {
  await renderWithBanks();

  await fillFields({ 'Search banks': 'sparkase' });

  expect(screen.getByRole('radio')).toHaveAccessibleName('Sparkasse Lindtal');
});

it('asks for the address verification first', async () => {
  await renderWithBanks({
    route: ['AddBank'],
    account: { needsAddressVerification: true },
  });

  expect(
    await screen.findByText('Verify your address first'),
  ).toBeOnTheScreen();
});

describe('the link from the bank', () => {
  it('completes the consent once', async () => {
    const { server, returnFromBank } = await renderWithBanks();

    await returnFromBank('state=s1&code=c1');

    expect(
      await screen.findByText('Bank Aarhorn is connected'),
    ).toBeOnTheScreen();
    expect(server.getRequests('post', COMPLETION_PATH)).toMatchObject([
      { body: { state: 's1', code: 'c1' } },
    ]);
  });

  it('returns to the screen below Add bank', async () => {
    const { returnFromBank } = await renderWithBanks({
      route: ['BankAccounts'],
    });
    await pressButton('Add bank');

    await returnFromBank('state=s1&code=c1');

    expect(
      await screen.findByRole('heading', { name: 'Bank Accounts' }),
    ).toBeOnTheScreen();
  });

  it('opens Bank Accounts when only the tabs are open', async () => {
    const { returnFromBank } = await renderWithBanks({});

    await returnFromBank('state=s1&code=c1');

    expect(
      await screen.findByRole('heading', { name: 'Bank Accounts' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['access_denied', /You declined the consent/],
    ['server_error', /Your bank could not complete the consent/],
  ])('explains the error %s', async (error, expectedMessage) => {
    const { server, returnFromBank } = await renderWithBanks();
    server.respond('post', COMPLETION_PATH, {
      ...CONSENT_RESULT,
      bankAccount: null,
    });

    await returnFromBank(`state=s1&error=${error}`);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers no retry for a used state', async () => {
    const { server, returnFromBank } = await renderWithBanks();
    server.fail('post', COMPLETION_PATH, 409, 'consent_invalid');

    await returnFromBank('state=s1&code=c1');

    expect(await screen.findByText(/has already been used/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Try again' }),
    ).not.toBeOnTheScreen();
  });

  it('can be retried after a timeout', async () => {
    const { server, returnFromBank } = await renderWithBanks();
    server.timeOut('post', COMPLETION_PATH);
    await returnFromBank('state=s1&code=c1');
    await screen.findByText('Your bank was not connected');
    server.respond('post', COMPLETION_PATH, CONSENT_RESULT);

    await pressButton('Try again');

    expect(
      await screen.findByText('Bank Aarhorn is connected'),
    ).toBeOnTheScreen();
  });
});
