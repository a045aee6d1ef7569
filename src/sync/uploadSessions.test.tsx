import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import {
  buildAccount,
  buildBusinessAccount,
} from '../../test/factories/accounts';
import {
  acceptUploads,
  getUploadRequests,
  storeQueuedScan,
} from '../../test/factories/uploads';
import { pressButton } from '../../test/formActions';
import { createMockServer } from '../../test/mockServer';
import type { AppOptions } from '../../test/prepareApp';
import { renderApp } from '../../test/renderApp';

let services: TestServices;

/** Starts the app with a server that leaves uploads pending. */
async function startApp(options: AppOptions = {}) {
  const server = createMockServer();
  server.respond('get', '/documents', { items: [], nextCursor: null });
  server.hold('post', '/documents');
  return renderApp({ services, server, ...options });
}

async function startAppWithFailedScan(options?: AppOptions) {
  await storeQueuedScan(services, {
    errorCode: 'unexpected',
    nextAttemptAt: null,
  });
  const app = await startApp(options);
  await screen.findByText('Household policy');
  return app;
}

async function expireSessionDuringUpload() {
  const { user, server, unmount } = await startAppWithFailedScan();
  server.fail('post', '/documents', 401, 'unauthenticated');
  await user.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByRole('button', { name: 'Sign in' });
  unmount();
}

async function requestSignOut() {
  const { user } = await startAppWithFailedScan();
  await user.press(screen.getByLabelText('Settings'));
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  return user;
}

beforeEach(() => {
  services = createTestServices();
});

it('sends a scan to its own account after an account switch', async () => {
  await storeQueuedScan(services);
  const server = createMockServer();
  server.fail('post', '/documents', 503, 'unavailable');
  const { user } = await renderApp({
    services,
    server,
    accounts: [buildAccount(), buildBusinessAccount()],
  });
  act(() => services.connectivity.setConnected(false));
  await user.press(screen.getByRole('button', { name: /Switch account/ }));
  await user.press(await screen.findByText('Atelier Lindhorn GmbH'));
  acceptUploads(server);

  act(() => services.connectivity.setConnected(true));

  await waitFor(() => expect(services.files.listPaths('uploads')).toEqual([]));
  expect(getUploadRequests(server).at(-1)).toMatchObject({
    clientId: 'client-1',
    accountId: 'account-1',
  });
});

it("does not show a scan in another account's Postbox", async () => {
  await storeQueuedScan(services);

  await startApp({ accounts: [buildBusinessAccount(), buildAccount()] });

  expect(await screen.findByText('Your postbox is ready')).toBeOnTheScreen();
  expect(screen.queryByText('Household policy')).not.toBeOnTheScreen();
});

it('sends a scan when its user signs in again after a 401', async () => {
  await expireSessionDuringUpload();

  const { server } = await startApp();

  await waitFor(() =>
    expect(getUploadRequests(server)).toMatchObject([
      { clientId: 'client-1', accountId: 'account-1' },
    ]),
  );
});

it('neither shows nor sends a scan to another member who signs in after a 401', async () => {
  await expireSessionDuringUpload();

  const { server } = await startApp({ profile: { id: 'user-2' } });

  expect(await screen.findByText('Your postbox is ready')).toBeOnTheScreen();
  expect(screen.queryByText('Household policy')).not.toBeOnTheScreen();
  expect(getUploadRequests(server)).toEqual([]);
});

it('warns before a sign-out with an unsent scan', async () => {
  await requestSignOut();

  expect(
    await screen.findByText(/1 scan or file has not been sent yet/),
  ).toBeOnTheScreen();
});

it("deletes only the user's own scans on a confirmed sign-out", async () => {
  await storeQueuedScan(services, { clientId: 'client-2', userId: 'user-2' });
  await requestSignOut();

  await pressButton('Delete and sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  expect(services.files.listPaths('uploads')).toEqual([
    'uploads/client-2-part-0',
    'uploads/client-2-descriptor',
  ]);
});
