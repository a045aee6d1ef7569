import { createTestServices } from '../../test/createTestServices';
import { storeQueuedScan } from '../../test/factories/uploads';
import {
  RELEASE_ACCOUNT_ID,
  restoreReleaseState,
} from '../../test/restoreReleaseState';
import { createAppStore } from './store';
import { removeEntry, selectEntries } from './uploadQueueSlice';

it('loads the preferences and the active account of release 1.0.0', async () => {
  const { keyValueStore } = await restoreReleaseState();

  expect(createAppStore(keyValueStore).getState()).toMatchObject({
    activeAccount: { accountId: RELEASE_ACCOUNT_ID },
    preferences: { appearance: 'dark', language: null },
  });
});

it('adds the app lock, switched off, to the preferences of version 2', () => {
  const { keyValueStore } = createTestServices();
  keyValueStore.setItem(
    'store.preferences',
    '{"version":2,"appearance":"dark","language":"fr"}',
  );

  expect(createAppStore(keyValueStore).getState().preferences).toEqual({
    appearance: 'dark',
    language: 'fr',
    isAppLockEnabled: false,
    appLockDelaySeconds: 60,
  });
});

it('loads the upload queue of release 1.0.0', async () => {
  const { keyValueStore } = await restoreReleaseState();

  expect(selectEntries(createAppStore(keyValueStore).getState())).toMatchObject(
    [
      {
        name: 'Animation.pdf',
        errorCode: 'unsupported_type',
        nextAttemptAt: null,
      },
      { name: 'Kündigung Zürich.txt', content: { mimeType: 'text/plain' } },
      {
        name: 'Phone bill',
        content: { pages: [{ rotation: 0 }, { rotation: 90 }] },
      },
    ],
  );
});

it('saves a migrated queue in the current format', async () => {
  const { keyValueStore } = await restoreReleaseState();
  const store = createAppStore(keyValueStore);

  store.dispatch(removeEntry(selectEntries(store.getState())[0].clientId));

  expect(keyValueStore.getItem('store.uploadQueue')).toContain('"version":3');
  expect(createAppStore(keyValueStore).getState()).toEqual(store.getState());
});

it.each([
  '{"uploads":[{"clientId"',
  '',
  'null',
  '[]',
  '{"accountId":1,"appearance":"sepia","language":"rm","uploads":7}',
])('starts with the defaults when every slice is %j', json => {
  const { keyValueStore } = createTestServices();
  const expectedState = createAppStore(keyValueStore).getState();
  for (const sliceName of ['activeAccount', 'preferences', 'uploadQueue']) {
    keyValueStore.setItem(`store.${sliceName}`, json);
  }

  expect(createAppStore(keyValueStore).getState()).toEqual(expectedState);
});

it('keeps the other uploads when one entry is unreadable', async () => {
  const services = createTestServices();
  const { keyValueStore } = services;
  await storeQueuedScan(services);
  const json = keyValueStore.getItem('store.uploadQueue')!;

  keyValueStore.setItem(
    'store.uploadQueue',
    json.replace('"uploads":[', '"uploads":[null,'),
  );

  expect(selectEntries(createAppStore(keyValueStore).getState())).toMatchObject(
    [{ clientId: 'client-1' }],
  );
});
