import { focusManager, onlineManager } from '@tanstack/react-query';

import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { USER_ID } from '../../test/factories/accounts';
import { buildDocument } from '../../test/factories/documents';
import {
  acceptUploads,
  getUploadRequests,
  storeQueuedScan,
} from '../../test/factories/uploads';
import { createMockServer, type MockServer } from '../../test/mockServer';
import { createApiClient } from '../api/client';
import { createAppStore } from '../store/store';
import { removeEntry, selectEntries } from '../store/uploadQueueSlice';
import { startUploadProcessor } from './uploadProcessor';

let server: MockServer;
let services: TestServices;
let stopProcessor: () => void;

/** Starts a processor on the persisted queue, as an app start does. */
async function startProcessor() {
  const store = createAppStore(services.keyValueStore);
  const api = createApiClient({
    baseUrl: services.apiUrl,
    token: 'token',
    onError: jest.fn(),
  });
  stopProcessor = startUploadProcessor({
    api,
    userId: USER_ID,
    store,
    services,
    onUploaded: async () => {},
  });
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

function getPersistedUploads() {
  return selectEntries(createAppStore(services.keyValueStore).getState());
}

function getSentClientIds() {
  return getUploadRequests(server).map(({ clientId }) => clientId);
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = createMockServer();
  acceptUploads(server);
  services = createTestServices();
  await storeQueuedScan(services);
});

afterEach(() => {
  stopProcessor();
  jest.useRealTimers();
});

it('sends a scan as a PDF with its title, client id and account', async () => {
  await startProcessor();

  expect(getUploadRequests(server)).toEqual([
    {
      accountId: 'account-1',
      clientId: 'client-1',
      source: 'scan',
      title: 'Household policy',
      fileName: 'Household policy.pdf',
      file: expect.stringContaining(btoa('%PDF-1')),
    },
  ]);
});

it('deletes the upload and its files once the server confirms it', async () => {
  await startProcessor();

  expect(getPersistedUploads()).toEqual([]);
  expect(services.files.listPaths('uploads')).toEqual([]);
});

it.each([200, 302, 401, 403, 413, 502])(
  "keeps the scan after a proxy's %i, and sends it again",
  async status => {
    server.respondAsProxy('post', '/documents', status);
    await startProcessor();
    acceptUploads(server);

    await jest.advanceTimersByTimeAsync(2_000);

    const [firstRequest, secondRequest] = getUploadRequests(server);
    expect(secondRequest).toEqual(firstRequest);
  },
);

it('keeps the scan when the response names another client id', async () => {
  server.respond('post', '/documents', {
    ...buildDocument(),
    clientId: 'client-2',
  });

  await startProcessor();

  expect(getPersistedUploads()).toMatchObject([{ clientId: 'client-1' }]);
  expect(await services.files.hasFile('uploads/client-1-part-0')).toBe(true);
});

it('sends one upload at a time', async () => {
  server.hold('post', '/documents');
  await storeQueuedScan(services, { clientId: 'client-2' });

  await startProcessor();

  expect(getSentClientIds()).toEqual(['client-1']);
});

it('sends nothing while offline', async () => {
  onlineManager.setOnline(false);

  await startProcessor();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getSentClientIds()).toEqual([]);
});

it('repeats the client id after a lost response', async () => {
  server.disconnect('post', '/documents');
  await startProcessor();
  acceptUploads(server);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(getSentClientIds()).toEqual(['client-1', 'client-1']);
});

it('repeats the same request after a restart during the transfer', async () => {
  server.hold('post', '/documents');
  await startProcessor();
  stopProcessor();
  await services.files.deletePath('temporary');

  await startProcessor();

  const [firstRequest, secondRequest] = getUploadRequests(server);
  expect(secondRequest).toEqual(firstRequest);
});

it.each([
  [1_999, 1],
  [2_000, 2],
  [5_999, 2],
  [6_000, 3],
  [14_000, 4],
])(
  'has made, %i ms after a server error, %i attempts',
  async (elapsedMs, expectedCount) => {
    server.fail('post', '/documents', 503, 'unavailable');
    await startProcessor();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(getSentClientIds()).toHaveLength(expectedCount);
  },
);

it.each([
  [
    'reconnect',
    (isActive: boolean) => services.connectivity.setConnected(isActive),
  ],
  [
    'return to the foreground',
    (isActive: boolean) => focusManager.setFocused(isActive),
  ],
])('skips the backoff on %s', async (_event, setActive) => {
  server.fail('post', '/documents', 503, 'unavailable');
  await startProcessor();

  setActive(false);
  setActive(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentClientIds()).toHaveLength(2);
});

it('keeps the backoff when only the health check has recovered', async () => {
  server.disconnect('post', '/documents');
  await startProcessor();

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentClientIds()).toHaveLength(1);
});

it('keeps a refused scan without retrying it', async () => {
  server.fail('post', '/documents', 403, 'starter_allowance_used');

  await startProcessor();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(getSentClientIds()).toHaveLength(1);
  expect(getPersistedUploads()).toMatchObject([
    { errorCode: 'starter_allowance_used' },
  ]);
  expect(services.files.listPaths('uploads')).toContain(
    'uploads/client-1-merged',
  );
});

it('continues with the next upload when a scan cannot be merged', async () => {
  await services.files.deletePath('uploads');
  await storeQueuedScan(services, { clientId: 'client-2' });

  await startProcessor();

  expect(getSentClientIds()).toEqual(['client-2']);
  expect(getPersistedUploads()).toMatchObject([
    { clientId: 'client-1', errorCode: 'unexpected' },
  ]);
});

it('aborts the transfer of a removed upload', async () => {
  server.hold('post', '/documents');
  await storeQueuedScan(services, { clientId: 'client-2' });
  const store = await startProcessor();

  store.dispatch(removeEntry('client-1'));
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentClientIds()).toEqual(['client-1', 'client-2']);
});

it("never sends another user's upload", async () => {
  await storeQueuedScan(services, { clientId: 'client-2', userId: 'user-2' });

  await startProcessor();

  expect(getSentClientIds()).toEqual(['client-1']);
});
