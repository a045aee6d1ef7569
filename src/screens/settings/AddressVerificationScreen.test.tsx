import { screen } from '@testing-library/react-native';
import {
  buildAccount,
  buildBusinessAccount,
  buildProfile,
} from '../../../test/factories/accounts';
import { enterCode, fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

const UNVERIFIED = {
  addressVerified: false,
  letterSentAt: '2027-01-05T09:00:00Z',
};

const NEXT_LETTER_AT = '2027-01-16T12:00:00Z';

async function openFromBanner() {
  const context = await renderApp({
    account: { needsAddressVerification: true },
    profile: UNVERIFIED,
    route: ['Tabs', { screen: 'Settings' }],
  });
  await pressButton(/Verify your address/);
  return context;
}

it("removes the banner after the letter's code", async () => {
  const { server } = await openFromBanner();
  server.respond('post', '/me/address/verification', buildProfile());
  server.respond('get', '/accounts', { items: [buildAccount()] });

  await enterCode('482719');
  await pressButton('Done');

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
  expect(screen.queryByText('Verify your address')).toBeNull();
});

it('shows the date of a new letter', async () => {
  const { server } = await openFromBanner();
  server.respond(
    'post',
    '/me/address/letter',
    buildProfile({ ...UNVERIFIED, letterSentAt: '2027-01-12T09:00:00Z' }),
  );

  await pressButton('Send a new letter');
  await pressButton('Send letter');

  expect(await screen.findByText('12.01.2027')).toBeOnTheScreen();
});

it('explains the letter limit', async () => {
  const { server } = await openFromBanner();
  server.fail('post', '/me/address/letter', 429, 'letter_limit_reached');

  await pressButton('Send a new letter');
  await pressButton('Send letter');

  expect(
    await screen.findByText(/at most three letters in seven days/),
  ).toBeOnTheScreen();
});

it('asks for a code again after an address change', async () => {
  const { server } = await renderApp({ route: ['AddressVerification'] });
  server.respond('put', '/me/address', buildProfile(UNVERIFIED));

  await pressButton('Change');
  await fillFields({ 'Private address in Switzerland': 'Seeweg 3' });
  await pressButton('Save');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  expect(server.getRequests('put', '/me/address')[0].body).toEqual({
    street: 'Seeweg 3',
    postcode: '8045',
    town: 'Zürich',
  });
});

it('can restore the previous address after a lost response', async () => {
  const { server } = await renderApp({ route: ['AddressVerification'] });
  server.timeOut('put', '/me/address');
  await pressButton('Change');
  await fillFields({ Town: 'Chur' });
  await pressButton('Save');
  await screen.findByText(/taking too long/);
  server.respond('put', '/me/address', buildProfile(UNVERIFIED));

  await fillFields({ Town: 'Zürich' });
  await pressButton('Save');

  expect(await screen.findByText('Address saved')).toBeOnTheScreen();
});

it('names the date of the next letter at the letter limit', async () => {
  await renderApp({
    profile: { ...UNVERIFIED, nextLetterAt: NEXT_LETTER_AT },
    route: ['AddressVerification'],
  });

  expect(
    await screen.findByText(/new letter from 16.01.2027/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Send a new letter')).toBeNull();
});

it('names the date of the letter to an address corrected at the limit', async () => {
  const { server } = await openFromBanner();
  server.respond(
    'put',
    '/me/address',
    buildProfile({ addressVerified: false, nextLetterAt: NEXT_LETTER_AT }),
  );

  await pressButton('Change');
  await fillFields({ 'Private address in Switzerland': 'Seeweg 3' });
  await pressButton('Save');

  await screen.findByText('Address saved');
  expect(
    screen.getByText('We send the letter with your code on 16.01.2027.'),
  ).toBeOnTheScreen();
});

it.each([
  ['requested', 'This withdraws your redirecting request'],
  ['active', 'Redirecting stays with the previous address'],
] as const)(
  'warns before an address change while redirecting is %s',
  async (redirectStatus, warning) => {
    await renderApp({
      accounts: [buildBusinessAccount(), buildAccount({ redirectStatus })],
      route: ['AddressVerification'],
    });

    await pressButton('Change');

    expect(await screen.findByText(warning)).toBeOnTheScreen();
  },
);

it('opens the private account that an employee adds', async () => {
  const { server } = await renderApp({
    accounts: [buildBusinessAccount()],
    route: ['AddPrivateAccount'],
  });
  server.respond('post', '/me/private-account', buildAccount());

  await fillFields({
    'Date of birth': '02.11.1995',
    'Private address in Switzerland': 'Via Maistra 4',
    Postcode: '7000',
    Town: 'Chur',
  });
  await pressButton('Create account');

  expect(
    await screen.findByLabelText('Switch account, current: Private'),
  ).toBeOnTheScreen();
});
