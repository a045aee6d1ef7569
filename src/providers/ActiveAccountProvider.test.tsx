import { screen, waitFor } from '@testing-library/react-native';
import { JPEG_BYTES } from '../../test/createTestServices';
import {
  buildAccount,
  buildBusinessAccount,
  buildMember,
  BUSINESS_ACCOUNT_ID,
} from '../../test/factories/accounts';
import { pressButton } from '../../test/formActions';
import { createMockServer, type MockServer } from '../../test/mockServer';
import { renderApp } from '../../test/renderApp';
import { QUERY_CACHE_STORAGE_KEY } from '../api/queryPersistence';

const PICKER_TITLE = 'Hello, Lena';
const SECOND_BUSINESS = buildBusinessAccount({
  id: 'account-3',
  name: 'Velowerk AG',
});

/** Opens the member list of a business account and waits until it is cached on the device. */
async function renderMemberList() {
  const server = createMockServer();
  server.respond('get', '/members', { items: [buildMember()] });
  const context = await renderApp({
    server,
    accounts: [buildBusinessAccount(), SECOND_BUSINESS, buildAccount()],
    route: ['BusinessAccount'],
  });
  const readCache = () =>
    context.services.keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY);
  await waitFor(() => expect(readCache()).toContain('Nadia'));
  return { ...context, readCache };
}

function removeMembership(server: MockServer) {
  server.respond('get', '/accounts', {
    items: [SECOND_BUSINESS, buildAccount()],
  });
}

async function revokeMembership(server: MockServer) {
  removeMembership(server);
  await server.emitAccountEvent({
    type: 'membership_revoked',
    accountId: BUSINESS_ACCOUNT_ID,
  });
  await screen.findByText(PICKER_TITLE);
}

it('shows no data of the previous account while the next one loads', async () => {
  const { server, user } = await renderMemberList();
  server.hold('get', '/members');

  await pressButton('Back');
  await pressButton(/^Switch account/);
  await user.press(await screen.findByRole('radio', { name: /Velowerk/ }));
  await user.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(/Business Account Management/);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(server.getRequests('get', '/members').at(-1)?.accountId).toBe(
    'account-3',
  );
});

describe('a revoked member', () => {
  it('leaves the account with an explanation', async () => {
    const { server } = await renderMemberList();

    await revokeMembership(server);

    expect(
      screen.getByText('You no longer have access to Atelier Lindhorn GmbH'),
    ).toBeOnTheScreen();
  });

  it("loses the account's cached lists", async () => {
    const { server, readCache } = await renderMemberList();

    await revokeMembership(server);

    await waitFor(() => expect(readCache()).not.toContain(BUSINESS_ACCOUNT_ID));
  });

  it("loses the account's cached files and keeps those of other accounts", async () => {
    const { server, services } = await renderMemberList();
    await services.files.writeBytes('offline/account-1/page.jpg', JPEG_BYTES);
    await services.files.writeBytes('offline/account-2/page.jpg', JPEG_BYTES);

    await revokeMembership(server);

    expect(await services.files.hasFile('offline/account-2/page.jpg')).toBe(
      false,
    );
    expect(await services.files.hasFile('offline/account-1/page.jpg')).toBe(
      true,
    );
  });

  it('loses the cache at the next start if the app was closed', async () => {
    const { server, services, readCache, unmount } = await renderMemberList();
    unmount();
    removeMembership(server);

    await renderApp({ server, services, activeAccountId: null });

    await waitFor(() => expect(readCache()).not.toContain(BUSINESS_ACCOUNT_ID));
  });
});
