import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { buildProfile } from '../../../test/factories/accounts';
import { pressButton } from '../../../test/formActions';
import type { AppOptions } from '../../../test/prepareApp';
import { renderComponent } from '../../../test/renderComponent';
import { SettingsScreen } from './SettingsScreen';

function renderSettings(options?: AppOptions) {
  return renderComponent(<SettingsScreen />, options);
}

it('copies the postbox address', async () => {
  const { services } = await renderSettings();

  await pressButton('Copy address');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'lena.braendli.k7m2x9@couvert.example',
  );
});

it.each([
  [18, '7 uploads left'],
  [24, '1 upload left'],
  [25, 'No uploads left'],
])(
  'shows at %i used starter uploads "%s"',
  async (starterUploadsUsed, text) => {
    await renderSettings({ account: { plan: 'starter', starterUploadsUsed } });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('links to the upgrade from the used-up Starter card', async () => {
  const { services, user } = await renderSettings({
    account: { plan: 'starter', starterUploadsUsed: 25 },
  });

  await user.press(screen.getByLabelText('Upgrade in the web app'));

  expect(services.links.openInBrowser).toHaveBeenCalledTimes(1);
});

it('shows the used storage', async () => {
  await renderSettings({ account: { storageUsedBytes: 1_258_291 } });

  expect(screen.getByText('1.2 MB of 1 GB')).toBeOnTheScreen();
});

it('has no Business Account Management in a private account', async () => {
  await renderSettings();

  expect(screen.queryByText('Business Account Management')).toBeNull();
});

it('applies the dark appearance', async () => {
  const { user } = await renderSettings();

  await user.press(screen.getByText('Dark'));

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#E7EBEF' });
});

describe('language', () => {
  async function selectFrench() {
    const context = await renderSettings();
    context.server.respond('patch', '/me', buildProfile({ language: 'fr' }));
    await pressButton(/Language/);
    await context.user.press(
      await screen.findByRole('radio', { name: 'Français' }),
    );
    await screen.findByText('Réglages');
    return context;
  }

  it("starts with the phone's language", async () => {
    const services = createTestServices();
    services.locale.getPreferredLanguages.mockReturnValue(['it']);

    await renderSettings({ services });

    expect(screen.getByText('Impostazioni')).toBeOnTheScreen();
  });

  it('saves the selection on the server for e-mails and letters', async () => {
    const { server } = await selectFrench();

    expect(server.getRequests('patch', '/me')[0].body).toEqual({
      language: 'fr',
    });
  });

  it('keeps the selection after a restart', async () => {
    const { services, unmount } = await selectFrench();
    unmount();

    await renderSettings({ services });

    expect(screen.getByText('Réglages')).toBeOnTheScreen();
  });
});

it.each([
  ['0.00', 0],
  ['0.05', 1],
])(
  'with a disabled transaction account and a balance of %s, has %i row for it',
  async (balanceChf, expectedCount) => {
    await renderSettings({
      account: { balanceChf, isTransactionAccountEnabled: false },
    });

    expect(screen.queryAllByText('Transaction Account')).toHaveLength(
      expectedCount,
    );
  },
);

it.each([
  ['cancelled', 'Ends on 09.04.2027'],
  ['unpaid_bill', 'Ends on 09.04.2027 unless its invoice is paid'],
] as const)(
  'shows the last day of a plan that ends as %s',
  async (cause, text) => {
    await renderSettings({
      account: { plan: 'premium', planEnd: { lastDay: '2027-04-09', cause } },
    });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
