import { expect, type Locator, type Route } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { setDeviceSwitch } from '../actions/device';
import { createUser, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { test as base } from '../support/screenshots';

const LONG_NAME =
  'Krankenversicherungsprämienabrechnung Januar bis Dezember 2027';
const MEGABYTE = 1024 * 1024;

interface ScanFixtures {
  getButton(name: string): Locator;
  /** Captures the screen once `visibleText` has stopped moving. */
  captureState(name: string, visibleText: string): Promise<void>;
}

const test = base.extend<ScanFixtures>({
  getButton: ({ page }, provide) =>
    provide(name => page.getByRole('button', { name, exact: true })),
  captureState: ({ page, captureScreen }, provide) =>
    provide(async (name, visibleText) => {
      const text = page.getByText(visibleText).last();
      await expect(text).toBeInViewport({ ratio: 1 });
      await text.hover({ trial: true });
      await captureScreen(`scan-${name}`);
    }),
});

test('camera, page review and upload queue', async ({
  page,
  t,
  getButton,
  captureScreen,
  captureState,
  usesExtremeData,
}) => {
  test.slow();
  const scanName = usesExtremeData ? LONG_NAME : 'Phone bill December';
  await openSignedIn(
    page,
    await createUser({ plan: 'starter', starterUploadsUsed: 18 }),
  );

  await getButton(t('common.tabs.add')).click();
  await captureState('add-sheet', t('scan.add.sizeLimit'));
  await page.getByText(t('scan.add.scanHint')).click();
  await captureState('camera-not-asked', t('scan.access.undetermined.title'));
  await setDeviceSwitch(page, 'cameraPermission', 'denied');
  await captureState('camera-denied', t('scan.access.denied.title'));

  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await expect(getButton(t('scan.camera.capture'))).toBeEnabled();
  await captureScreen('scan-camera-first-page');
  for (const number of [2, 3, 4]) {
    await getButton(t('scan.camera.capture')).click();
    await expect(page.getByText(t('scan.page', { number }))).toBeVisible();
  }
  await getButton(t('scan.camera.torchOn')).click();
  await captureState('camera-next-page', t('scan.camera.review'));

  await getButton(t('scan.camera.review')).click();
  await page.getByRole('textbox').fill(scanName);
  await page.getByRole('textbox').blur();
  await getButton(t('scan.review.rotatePage', { number: 2 })).click();
  await captureState('review', t('scan.review.title'));
  await getButton(t('scan.review.openPage', { number: 1 })).click();
  await captureState('page-sheet', t('scan.review.moveLater'));
  await getButton(t('common.close')).last().click();

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(t('common.save')).click();
  await captureState('queue-offline', t('scan.queue.waitingForConnection'));
  await page.getByText(scanName).click();
  await expect(page.getByText(t('scan.saved', { count: 1 }))).toBeHidden();
  await captureState('queue-menu', t('common.remove'));
  await getButton(t('common.remove')).click();
  await captureState('queue-remove', t('scan.queue.keep'));
  await getButton(t('scan.queue.keep')).click();

  const heldUpload = new Promise<Route>(resolve =>
    page.route(`${API_URL}/documents`, resolve),
  );
  await setDeviceSwitch(page, 'connectivity', 'online');
  await captureState(
    'queue-uploading',
    t('scan.queue.uploading', { percent: 0 }),
  );
  await (
    await heldUpload
  ).fulfill({ status: 403, json: { code: 'starter_allowance_used' } });
  await captureState('queue-refused', t('errors.codes.starter_allowance_used'));
});

test('missing camera and unsaved pages', async ({
  page,
  t,
  getButton,
  captureState,
}) => {
  await openSignedIn(page, await createUser());
  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await setDeviceSwitch(page, 'camera', 'missing');
  await getButton(t('scan.title')).click();
  await captureState('camera-missing', t('scan.access.unavailable.title'));
  await getButton(t('common.close')).click();

  await setDeviceSwitch(page, 'camera', 'present');
  await getButton(t('scan.title')).click();
  await getButton(t('scan.camera.capture')).click();
  await expect(getButton(t('scan.camera.review'))).toBeVisible();
  await getButton(t('common.close')).click();
  await captureState('discard', t('scan.discard.title'));
});

test('file selection', async ({
  page,
  t,
  getButton,
  captureState,
  usesExtremeData,
}, testInfo) => {
  const sizesByName = {
    [`${usesExtremeData ? LONG_NAME : 'Salary statement 2026'}.pdf`]:
      1.2 * MEGABYTE,
    'Expenses.xlsx': 0.3 * MEGABYTE,
    'Floor plan.tiff': 52.8 * MEGABYTE,
    'Receipts.zip': 8.1 * MEGABYTE,
  };
  const fileNames = Object.keys(sizesByName);
  for (const [fileName, sizeBytes] of Object.entries(sizesByName)) {
    await writeFile(testInfo.outputPath(fileName), new Uint8Array(sizeBytes));
  }
  await openSignedIn(page, await createUser());

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(t('scan.upload.title')).click();
  await (
    await fileChooser
  ).setFiles(fileNames.map(fileName => testInfo.outputPath(fileName)));
  await expect(page.getByText('Receipts.zip')).toBeVisible();
  await captureState('upload-filled', t('scan.upload.accepted'));

  for (const fileName of fileNames) {
    await getButton(t('scan.upload.removeFile', { fileName })).click();
  }
  await captureState('upload-empty', t('scan.upload.emptyTitle'));
});

test('used allowance', async ({ page, t, getButton, captureState }) => {
  await openSignedIn(
    page,
    await createUser({ plan: 'starter', starterUploadsUsed: 25 }),
  );

  await getButton(t('scan.title')).click();
  await captureState('allowance-screen', t('scan.allowance.body'));
  await getButton(t('common.back')).click();
  await getButton(t('common.tabs.add')).click();
  await captureState('allowance-sheet', t('scan.allowance.body'));
});
