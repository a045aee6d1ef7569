import { act, screen } from '@testing-library/react-native';

import { ACCOUNT_ID } from '../../../test/factories/accounts';
import { buildBankAccount } from '../../../test/factories/payments';
import { fillFields, pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import type { OfferedAccount } from '../../api/bankAccounts';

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

it('points to the own e-banking when no bank is configured', async () => {
  const server = createMockServer();
  server.respond('get', '/banks', { items: [] });

  await renderApp({ route: ['AddBank'], server });

  expect(
    await screen.findByText(/choose “Pay in your own e-banking”/),
  ).toBeOnTheScreen();
});

describe('a consent with several accounts', () => {
  const SELECTION_PATH = '/bank-consents/accounts';
  const CURRENT = { iban: 'CH9300762011623852957', name: 'Current' };
  const SAVINGS = { iban: 'CH5604835012345678009', name: 'Savings' };

  async function renderOffer(offeredAccounts: OfferedAccount[]) {
    const context = await renderWithBanks();
    context.server.respond('post', COMPLETION_PATH, {
      ...CONSENT_RESULT,
      bankAccount: null,
      offeredAccounts,
    });
    context.server.respond('post', SELECTION_PATH, CONSENT_RESULT);
    await context.returnFromBank('state=s1&code=c1');
    return context;
  }

  it('links the selected account', async () => {
    const { user, server } = await renderOffer([
      { ...CURRENT, isLinked: false },
      { ...SAVINGS, isLinked: false },
    ]);
    await user.press(await screen.findByRole('checkbox', { name: /Savings/ }));

    await pressButton('Link 1 account');

    await screen.findByText('Bank Aarhorn is connected');
    expect(server.getRequests('post', SELECTION_PATH)).toMatchObject([
      { body: { state: 's1', ibans: [SAVINGS.iban] } },
    ]);
  });

  it('preselects the account that is reconnected', async () => {
    await renderOffer([
      { ...CURRENT, isLinked: true },
      { ...SAVINGS, isLinked: false },
    ]);

    expect(
      await screen.findByRole('checkbox', { checked: true }),
    ).toHaveTextContent(/Current/);
  });

  it('explains that none of them can pay', async () => {
    await renderOffer([]);

    expect(await screen.findByText(/no account that can/)).toBeOnTheScreen();
  });
});

describe('the link from the bank', () => {
  it('completes the consent once', async () => {
    const { server, returnFromBank } = await renderWithBanks();

    await returnFromBank('state=s1&code=c1&iss=https%3A%2F%2Fbank.example');

    expect(
      await screen.findByText('Bank Aarhorn is connected'),
    ).toBeOnTheScreen();
    expect(server.getRequests('post', COMPLETION_PATH)).toMatchObject([
      { body: { state: 's1', code: 'c1', issuer: 'https://bank.example' } },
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
