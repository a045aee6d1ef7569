import { expect, test } from '@playwright/test';
import { setDeviceSwitch } from '../actions/device';
import { openScan } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';

test('Scan shows an explanation and a settings link when camera access is denied', async ({
  page,
}) => {
  await openSignedIn(page, await createUser());
  await setDeviceSwitch(page, 'cameraPermission', 'denied');

  await openScan(page);

  await expect(
    page.getByText('Couvert needs the camera to scan your paper documents.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Upload a file instead' }),
  ).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
