import { writeFile } from 'node:fs/promises';
import type { Route } from '@playwright/test';
import { setDeviceSwitch } from '../actions/device';
import { createUser, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fulfillAsApi } from '../support/apiResponses';
import { getButton } from '../support/locators';
import { expect } from '../support/test';
import { LONG_TITLE, test } from './documentFixtures';

const MEGABYTE = 1024 * 1024;

test('camera, page review and upload queue', async ({
  page,
  t,
  captureScreen,
  captureWithText,
  usesExtremeData,
}) => {
  test.slow();
  const scanName = usesExtremeData ? LONG_TITLE : 'Phone bill December';
  await openSignedIn(
    page,
    await createUser({ plan: 'starter', starterUploadsUsed: 18 }),
  );

  await getButton(page, t('common.tabs.add')).click();
  await captureWithText('scan-add-sheet', t('scan.add.sizeLimit'));
  await page.getByText(t('scan.add.scanHint')).click();
  await captureWithText(
    'scan-camera-not-asked',
    t('scan.access.undetermined.title'),
  );
  await setDeviceSwitch(page, 'cameraPermission', 'denied');
  await captureWithText('scan-camera-denied', t('scan.access.denied.title'));

  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await expect(getButton(page, t('scan.camera.capture'))).toBeEnabled();
  await captureScreen('scan-camera-first-page');
  for (const number of [2, 3, 4]) {
    await getButton(page, t('scan.camera.capture')).click();
    await expect(page.getByText(t('scan.page', { number }))).toBeVisible();
  }
  await getButton(page, t('scan.camera.torchOn')).click();
  await captureWithText('scan-camera-next-page', t('scan.camera.review'));

  await getButton(page, t('scan.camera.review')).click();
  await page.getByRole('textbox').fill(scanName);
  await page.getByRole('textbox').blur();
  await getButton(page, t('scan.review.rotatePage', { number: 2 })).click();
  await captureWithText('scan-review', t('scan.review.title'));
  await getButton(page, t('scan.review.openPage', { number: 1 })).click();
  await captureWithText('scan-page-sheet', t('scan.review.moveLater'));
  await getButton(page, t('common.close')).last().click();

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('common.save')).click();
  await captureWithText(
    'scan-queue-offline',
    t('scan.queue.waitingForConnection'),
  );
  await page.getByText(scanName).click();
  await expect(page.getByText(t('scan.saved', { count: 1 }))).toBeHidden();
  await captureWithText('scan-queue-menu', t('common.remove'));
  await getButton(page, t('common.remove')).click();
  await captureWithText('scan-queue-remove', t('scan.queue.keep'));
  await getButton(page, t('scan.queue.keep')).click();

  const heldUpload = new Promise<Route>(resolve =>
    page.route(`${API_URL}/documents`, resolve),
  );
  await setDeviceSwitch(page, 'connectivity', 'online');
  await captureWithText(
    'scan-queue-uploading',
    t('scan.queue.uploading', { percent: 0 }),
  );
  await fulfillAsApi(await heldUpload, {
    status: 403,
    json: { code: 'starter_allowance_used' },
  });
  await captureWithText(
    'scan-queue-refused',
    t('errors.codes.starter_allowance_used'),
  );
});

test('missing camera and unsaved pages', async ({
  page,
  t,
  captureWithText,
}) => {
  await openSignedIn(page, await createUser());
  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await setDeviceSwitch(page, 'camera', 'missing');
  await getButton(page, t('scan.title')).click();
  await captureWithText(
    'scan-camera-missing',
    t('scan.access.unavailable.title'),
  );
  await getButton(page, t('common.close')).click();

  await setDeviceSwitch(page, 'camera', 'present');
  await getButton(page, t('scan.title')).click();
  await getButton(page, t('scan.camera.capture')).click();
  await expect(getButton(page, t('scan.camera.review'))).toBeVisible();
  await getButton(page, t('common.close')).click();
  await captureWithText('scan-discard', t('scan.discard.title'));
});

test('file selection', async ({
  page,
  t,
  captureWithText,
  usesExtremeData,
}, testInfo) => {
  const sizesByName = {
    [`${usesExtremeData ? LONG_TITLE : 'Salary statement 2026'}.pdf`]:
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
  await getButton(page, t('scan.upload.title')).click();
  await (
    await fileChooser
  ).setFiles(fileNames.map(fileName => testInfo.outputPath(fileName)));
  await expect(page.getByText('Receipts.zip')).toBeVisible();
  await captureWithText('scan-upload-filled', t('scan.upload.accepted'));

  for (const fileName of fileNames) {
    await getButton(page, t('scan.upload.removeFile', { fileName })).click();
  }
  await captureWithText('scan-upload-empty', t('scan.upload.emptyTitle'));
});

test('used allowance', async ({ page, t, captureWithText }) => {
  await openSignedIn(
    page,
    await createUser({ plan: 'starter', starterUploadsUsed: 25 }),
  );

  await getButton(page, t('scan.title')).click();
  await captureWithText('scan-allowance-screen', t('scan.allowance.body'));
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.tabs.add')).click();
  await captureWithText('scan-allowance-sheet', t('scan.allowance.body'));
});
