import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { FULL_ACCESS_PERMISSIONS } from '../../../test/factories/accounts';
import { storeQueuedScan } from '../../../test/factories/uploads';
import { pressButton } from '../../../test/formActions';
import { createMockServer } from '../../../test/mockServer';
import { renderApp } from '../../../test/renderApp';
import type { Account } from '../../api/accounts';

async function openAddSheet(account: Partial<Account>) {
  const app = await renderApp({ account });
  await pressButton('Add');
  return app;
}

it('shows the starter meter', async () => {
  await openAddSheet({ plan: 'starter', starterUploadsUsed: 18 });

  expect(
    await screen.findByText('Starter: 18 of 25 used · 7 left'),
  ).toBeOnTheScreen();
});

it.each([
  [23, 'Starter: 24 of 25 used · 1 left'],
  [24, '25 of 25 uploads used'],
])(
  'counts a queued scan on top of %i uploads',
  async (starterUploadsUsed, expectedText) => {
    const services = createTestServices();
    const server = createMockServer();
    await storeQueuedScan(services);
    server.hold('post', '/documents');
    await renderApp({
      services,
      server,
      account: { plan: 'starter', starterUploadsUsed },
    });

    await pressButton('Add');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(
      screen.getByText(/Includes 1 document that is still waiting/),
    ).toBeOnTheScreen();
  },
);

it('ignores the starter counter on another plan', async () => {
  await openAddSheet({ plan: 'standard', starterUploadsUsed: 25 });

  expect(
    await screen.findByText('Paper letters, up to 30 pages'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Starter/)).not.toBeOnTheScreen();
});

it('opens the photo library from Photos', async () => {
  const { services } = await openAddSheet({});

  await pressButton(/^Photos/);

  expect(services.pickers.pickPhotos).toHaveBeenCalledTimes(1);
});

it('leads to the web app when the allowance is used', async () => {
  const { services } = await openAddSheet({
    plan: 'starter',
    starterUploadsUsed: 25,
    webAppUrl: 'https://couvert.example/web',
  });

  await pressButton('Upgrade in the web app');

  expect(services.links.openInBrowser).toHaveBeenCalledWith(
    expect.stringContaining('https://couvert.example/web'),
  );
});

it('offers no upgrade to a member who cannot change the plan', async () => {
  await openAddSheet({
    plan: 'starter',
    starterUploadsUsed: 25,
    permissions: FULL_ACCESS_PERMISSIONS,
  });

  expect(await screen.findByText('25 of 25 uploads used')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Upgrade in the web app' }),
  ).not.toBeOnTheScreen();
});
