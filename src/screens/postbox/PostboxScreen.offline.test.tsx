import { act, screen, waitFor } from '@testing-library/react-native';

import { createDocumentServer } from '../../../test/documentServer';
import { buildAccount } from '../../../test/factories/accounts';
import { buildDocument } from '../../../test/factories/documents';
import { pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';
import {
  RELEASE_ACCOUNT_ID,
  RELEASE_USER_ID,
  restoreReleaseState,
} from '../../../test/restoreReleaseState';
import { QUERY_CACHE_STORAGE_KEY } from '../../api/queryPersistence';

const LAST_USE_TIME = Date.parse('2025-03-14T12:00:00Z');

/** Starts the app on the state of release 1.0.0, as if it had been stored at `LAST_USE_TIME`. */
async function startUpdatedApp({ isConnected }: { isConnected: boolean }) {
  const services = await restoreReleaseState();
  const cacheJson = services.keyValueStore.getItem(QUERY_CACHE_STORAGE_KEY)!;
  services.keyValueStore.setItem(
    QUERY_CACHE_STORAGE_KEY,
    cacheJson.replace(
      /"(timestamp|dataUpdatedAt)":\d+/g,
      `"$1":${LAST_USE_TIME}`,
    ),
  );
  const server = createDocumentServer();
  server.hold('get', '/documents');
  server.hold('post', '/documents');
  services.connectivity.setConnected(isConnected);
  return renderApp({
    services,
    server,
    profile: { id: RELEASE_USER_ID },
    accounts: [buildAccount({ id: RELEASE_ACCOUNT_ID })],
  });
}

describe('after an update from 1.0.0 and a long time without use', () => {
  it('opens a cached document offline', async () => {
    await startUpdatedApp({ isConnected: false });

    await pressButton(/Stromrechnung, letztes Quartal/);

    expect(await screen.findByTestId('pdf-view')).toBeOnTheScreen();
  });

  it('lists the cached invoices offline', async () => {
    const { user } = await startUpdatedApp({ isConnected: false });

    await user.press(screen.getByLabelText(/^Invoices/));

    expect(await screen.findByText('Velowerk Rietwyl AG')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 14.03.2025')).toBeOnTheScreen();
  });

  it('scans offline', async () => {
    await startUpdatedApp({ isConnected: false });

    await pressButton('Add');
    await pressButton(/^Scan, /);

    expect(
      await screen.findByRole('button', { name: 'Capture page' }),
    ).toBeOnTheScreen();
  });

  it('dates the list by its own update, although other data is newer', async () => {
    const { server, services } = await startUpdatedApp({ isConnected: true });
    await waitFor(() =>
      expect(server.getRequests('post', '/documents')).toHaveLength(1),
    );

    act(() => services.connectivity.setConnected(false));

    expect(await screen.findByText(/^Last updated 14\.03\./)).toBeOnTheScreen();
  });
});

it('sends the request on Try again after the server has hung', async () => {
  const server = createDocumentServer();
  server.timeOut('get', '/documents');
  server.timeOut('get', '/health');
  await renderApp({ server });
  await screen.findByText("You're offline");
  server.respond('get', '/documents', {
    items: [buildDocument({ title: 'Lease' })],
    nextCursor: null,
  });

  await pressButton('Try again');

  expect(await screen.findByText('Lease')).toBeOnTheScreen();
});

it("stays signed in after a proxy's 401", async () => {
  const server = createDocumentServer();
  server.respondAsProxy('get', '/documents', 401);

  await renderApp({ server });

  expect(
    await screen.findByText(/This is not saved on your phone yet/),
  ).toBeOnTheScreen();
});
