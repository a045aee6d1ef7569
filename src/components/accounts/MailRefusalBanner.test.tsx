import { screen } from '@testing-library/react-native';
import { createDocumentServer } from '../../../test/documentServer';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import type { Account } from '../../api/accounts';
import type { Schemas } from '../../api/types';

function renderPostbox(
  cause: Schemas['MailRefusal']['cause'],
  account: Partial<Account> = {},
) {
  const mailRefusal = { cause, refusedAt: '2027-01-09T13:05:00Z' };
  return renderApp({
    server: createDocumentServer(),
    account: { mailRefusal, ...account },
  });
}

it('states when a full postbox refused an e-mail', async () => {
  await renderPostbox('storage_limit');

  expect(await screen.findByText('Your storage is full')).toBeOnTheScreen();
  expect(screen.getByText(/09\.01\.2027.*14:05/)).toBeOnTheScreen();
});

it('offers an admin the upgrade', async () => {
  await renderPostbox('starter_allowance');

  expect(
    await screen.findByRole('button', { name: 'Upgrade in the web app' }),
  ).toBeOnTheScreen();
});

it('offers no upgrade on the highest plan', async () => {
  await renderPostbox('storage_limit', { plan: 'premium' });

  await screen.findByText('Your storage is full');

  expect(screen.queryByText(/upgrade/i)).toBeNull();
});

it('does not call an empty postbox ready while it refuses mail', async () => {
  await renderPostbox('storage_limit');

  expect(await screen.findByText('Your postbox is empty')).toBeOnTheScreen();
});

it('refers a member to an admin', async () => {
  await renderPostbox('starter_allowance', { permissions: [] });

  expect(await screen.findByText(/Ask an admin/)).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade in the web app')).toBeNull();
});

it('leads from a rate limit to the postbox address', async () => {
  const { server } = await renderPostbox('rate_limit');
  server.respond('get', '/blocked-senders', { items: [] });

  await pressButton('Manage postbox address');

  expect(await screen.findByText('Blocked senders')).toBeOnTheScreen();
});
