import { PDFDocument } from 'pdf-lib';

import {
  createTestServices,
  type TestServices,
} from '../../test/createTestServices';
import { storeQueuedScan } from '../../test/factories/uploads';
import {
  RELEASE_USER_ID,
  restoreReleaseState,
} from '../../test/restoreReleaseState';
import { createAppStore } from '../store/store';
import { prepareUploadFile } from './uploadFiles';
import { recoverUploads } from './uploadRecovery';

/** Runs the recovery on the persisted queue, as an app start does, and returns the uploads. */
async function startApp({ files, keyValueStore }: TestServices) {
  const store = createAppStore(keyValueStore);
  await recoverUploads(files, store);
  return store.getState().uploadQueue.uploads;
}

function corruptQueue({ keyValueStore }: TestServices) {
  keyValueStore.setItem('store.uploadQueue', '{"uploads":[{');
}

it('merges the scan of release 1.0.0 with its rotations', async () => {
  const services = await restoreReleaseState();
  const [, , scan] = await startApp(services);

  const { path } = await prepareUploadFile(services.files, scan);

  const pdf = await PDFDocument.load(
    services.files.readBytes(path).toString('base64'),
  );
  expect(pdf.getPages().map(page => page.getRotation().angle)).toEqual([0, 90]);
});

it('rebuilds an unreadable queue from its files, for their owner', async () => {
  const services = await restoreReleaseState();
  await startApp(services);
  corruptQueue(services);

  const uploads = await startApp(services);

  expect(
    uploads
      .map(({ name, sizeBytes, userId }) => [name, sizeBytes, userId])
      .sort(),
  ).toEqual([
    ['Animation.pdf', 14, RELEASE_USER_ID],
    ['Kündigung Zürich.txt', 29, RELEASE_USER_ID],
    ['Phone bill', 6902, RELEASE_USER_ID],
  ]);
});

it('does not schedule a recovered upload', async () => {
  const services = createTestServices();
  await storeQueuedScan(services);
  corruptQueue(services);

  expect(await startApp(services)).toMatchObject([
    { clientId: 'client-1', errorCode: 'recovered', nextAttemptAt: null },
  ]);
});

it('keeps files whose owner is unknown, and offers them to no user', async () => {
  const services = await restoreReleaseState();
  corruptQueue(services);

  expect(await startApp(services)).toEqual([]);
  expect(services.files.listPaths('uploads')).toHaveLength(4);
});

it('completes a deletion that a process kill interrupted', async () => {
  const services = createTestServices();
  await storeQueuedScan(services);
  services.keyValueStore.removeItem('store.uploadQueue');
  await services.files.deletePath('uploads/client-1-part-0');

  await startApp(services);

  expect(services.files.listPaths('uploads')).toEqual([]);
});
