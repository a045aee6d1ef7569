import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices, JPEG_BYTES } from '../../test/createTestServices';
import { storeQueuedScan } from '../../test/factories/uploads';
import { pressButton } from '../../test/formActions';
import { createMockServer } from '../../test/mockServer';
import { countOpenSockets, emitSocketEvent } from '../../test/mockSocket';
import { renderApp, type RenderAppOptions } from '../../test/renderApp';
import { QUERY_CACHE_STORAGE_KEY } from '../api/queryPersistence';

const WELCOME_TEXT = 'Encrypted and hosted in Switzerland';
const CACHED_FILE_PATH = 'offline/account-1/letter.pdf';

type AppContext = Awaited<ReturnType<typeof renderApp>>;

function renderSettings(options?: RenderAppOptions) {
  return renderApp({ route: ['Tabs', { screen: 'Settings' }], ...options });
}

async function renderWithUnsentScan() {
  const services = createTestServices();
  const server = createMockServer();
  server.hold('post', '/documents');
  await storeQueuedScan(services);
  return renderSettings({ services, server });
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText(WELCOME_TEXT);
}

async function revokeSession({ server }: AppContext) {
  server.fail('get', '/accounts', 401, 'unauthenticated');
  await act(async () => emitSocketEvent('disconnect'));
  await screen.findByText(WELCOME_TEXT);
}

async function receiveRevocation() {
  await act(async () => emitSocketEvent('session_revoked'));
  await screen.findByText(WELCOME_TEXT);
}

describe.each([
  ['sign-out', signOut],
  ['a 401', revokeSession],
  ['a revocation event', receiveRevocation],
])('%s', (_, endSession) => {
  it('deletes the token and closes the socket', async () => {
    const context = await renderSettings();

    await endSession(context);

    expect(
      await context.services.secureStore.getItem('session.token'),
    ).toBeNull();
    expect(countOpenSockets()).toBe(0);
  });

  it('erases the cached lists and files', async () => {
    const context = await renderSettings();
    const { files, keyValueStore } = context.services;
    await files.writeBytes(CACHED_FILE_PATH, JPEG_BYTES);
    await waitFor(() =>
      expect(keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY)).toContain('Lena'),
    );

    await endSession(context);

    expect(keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY)).toBeNull();
    expect(await files.hasFile(CACHED_FILE_PATH)).toBe(false);
  });
});

it('revokes the session on the server at sign-out', async () => {
  const { server } = await renderSettings();

  await signOut();

  expect(server.getRequests('post', '/auth/sign-out')).toHaveLength(1);
});

it('signs out while offline', async () => {
  const { services } = await renderSettings();
  await act(async () => services.connectivity.setConnected(false));

  await pressButton('Sign out');

  expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
});

describe('a sign-out that did not reach the server', () => {
  it('is revoked with its own token on reconnecting', async () => {
    const { server, services } = await renderSettings();
    const recordAuthorization = jest.fn();
    server.respond('post', '/auth/sign-out', (_request, { headers }) =>
      recordAuthorization(headers?.Authorization),
    );
    await act(async () => services.connectivity.setConnected(false));
    await signOut();

    await act(async () => services.connectivity.setConnected(true));

    await waitFor(() =>
      expect(recordAuthorization).toHaveBeenCalledWith('Bearer session-token'),
    );
  });

  it('is revoked after a restart, and its token is then deleted', async () => {
    const { server, services, unmount } = await renderSettings();
    server.timeOut('post', '/auth/sign-out');
    await signOut();
    unmount();
    server.respond('post', '/auth/sign-out');

    await renderApp({ server, services, signedIn: false });

    await waitFor(() =>
      expect(
        services.keyValueStore.getItem('session.queuedRevocations'),
      ).toBeNull(),
    );
    expect(server.getRequests('post', '/auth/sign-out')).toHaveLength(2);
  });
});

it('shows the reason when a 401 returns the user to Welcome', async () => {
  await revokeSession(await renderApp());

  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

it('ignores a token that the keychain kept from an earlier installation', async () => {
  const services = createTestServices();
  await services.secureStore.setItem('session.token', 'old-token');

  await renderApp({ services, signedIn: false });

  expect(screen.getByText(WELCOME_TEXT)).toBeOnTheScreen();
});

describe('with an unsent scan', () => {
  it('warns before sign-out', async () => {
    await renderWithUnsentScan();

    await pressButton('Sign out');

    expect(
      await screen.findByText(/1 scan or file has not been sent yet/),
    ).toBeOnTheScreen();
  });

  it('deletes the scan after the user confirms', async () => {
    const { services } = await renderWithUnsentScan();

    await pressButton('Sign out');
    await pressButton('Delete and sign out');

    await screen.findByText(WELCOME_TEXT);
    expect(services.keyValueStore.getItem('store.uploadQueue')).not.toContain(
      'Household policy',
    );
  });

  it('keeps the scan after a 401', async () => {
    const context = await renderWithUnsentScan();

    await revokeSession(context);

    expect(
      context.services.keyValueStore.getItem('store.uploadQueue'),
    ).toContain('Household policy');
  });
});
