import { screen } from '@testing-library/react-native';
import { buildBusinessAccount } from '../../../test/factories/accounts';
import { fillFields, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

it('opens the new business account', async () => {
  const { server } = await renderApp({ activeAccountId: null });
  server.respond(
    'post',
    '/accounts',
    buildBusinessAccount({ name: 'Velowerk AG' }),
  );

  await pressButton('Create a business account');
  await fillFields({
    'Business name': 'Velowerk AG',
    'Business address in Switzerland': 'Werkstrasse 8',
    Postcode: '3014',
    Town: 'Bern',
  });
  await pressButton('Create account');

  expect(
    await screen.findByLabelText('Switch account, current: Velowerk AG'),
  ).toBeOnTheScreen();
});

it('requires a verified private address', async () => {
  await renderApp({
    profile: { addressVerified: false },
    route: ['CreateBusinessAccount'],
  });

  expect(
    await screen.findByRole('button', { name: 'Enter the code' }),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Business name')).toBeNull();
});

it('asks an employee to add a private account first', async () => {
  await renderApp({
    profile: { addressVerified: false, privateAddress: null },
    route: ['CreateBusinessAccount'],
  });

  expect(
    await screen.findByRole('button', { name: 'Add a private account' }),
  ).toBeOnTheScreen();
});
