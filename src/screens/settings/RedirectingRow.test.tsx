import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { buildAccount } from '../../../test/factories/accounts';
import { pressButton } from '../../../test/formActions';
import { renderComponent } from '../../../test/renderComponent';
import type { Account } from '../../api/accounts';
import { RedirectingRow } from './RedirectingRow';

const STANDARD_PLAN = {
  plan: 'standard',
  planAllowsRedirecting: true,
} as const;

function renderRow(account: Partial<Account> = {}) {
  return renderComponent(<RedirectingRow />, { account });
}

it('offers an upgrade in place of Activate on the free plan', async () => {
  await renderRow();

  expect(screen.getByText('Upgrade in the web app')).toBeOnTheScreen();
  expect(screen.queryByText('Activate')).toBeNull();
});

it("opens the account's page in the web app, in the app's language", async () => {
  const { services } = await renderRow();

  await pressButton(/Upgrade in the web app/);

  expect(services.links.openInBrowser).toHaveBeenCalledWith(
    'https://couvert.example/web/accounts/account-1?user=user-1&language=en',
  );
});

it('offers Activate on return from an upgrade', async () => {
  const { server } = await renderRow();
  await act(async () => focusManager.setFocused(false));
  server.respond('get', '/accounts', { items: [buildAccount(STANDARD_PLAN)] });

  await act(async () => focusManager.setFocused(true));

  expect(
    await screen.findByRole('button', { name: 'Activate' }),
  ).toBeOnTheScreen();
});

it('names the upgrade before the address verification', async () => {
  await renderRow({ needsAddressVerification: true });

  expect(screen.getByText('Upgrade in the web app')).toBeOnTheScreen();
});

it('requires a verified address on the standard plan', async () => {
  await renderRow({ ...STANDARD_PLAN, needsAddressVerification: true });

  expect(screen.getByText('Verify your address first')).toBeOnTheScreen();
});

it('names the redirected address', async () => {
  await renderRow({
    ...STANDARD_PLAN,
    redirectStatus: 'active',
    redirectAddress: { street: 'Seeweg 3', postcode: '6003', town: 'Luzern' },
  });

  expect(screen.getByText(/For Seeweg 3, 6003 Luzern/)).toBeOnTheScreen();
});

it('has no control for a member', async () => {
  await renderRow({ ...STANDARD_PLAN, permissions: ['pay_invoices'] });

  expect(screen.queryByRole('button')).toBeNull();
});

it('requests redirecting after a confirmation', async () => {
  const { server } = await renderRow(STANDARD_PLAN);
  server.respond(
    'post',
    '/account/redirecting',
    buildAccount({ ...STANDARD_PLAN, redirectStatus: 'requested' }),
  );

  await pressButton('Activate');
  await pressButton('Activate redirecting');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

it.each(['requested', 'active'] as const)(
  'stops redirecting that is %s',
  async redirectStatus => {
    const { server } = await renderRow({ ...STANDARD_PLAN, redirectStatus });
    server.respond(
      'delete',
      '/account/redirecting',
      buildAccount(STANDARD_PLAN),
    );

    await pressButton(/Mail redirecting/);
    await pressButton('Stop redirecting');

    expect(
      await screen.findByRole('button', { name: 'Activate' }),
    ).toBeOnTheScreen();
  },
);
