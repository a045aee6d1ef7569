import { setDeviceSwitch } from '../actions/device';
import { openScan } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

test('Scan shows an explanation and a settings link when camera access is denied', async ({
  page,
}) => {
  await openSignedIn(page, await createUser());
  await setDeviceSwitch(page, 'cameraPermission', 'denied');

  await openScan(page);

  await expect(
    page.getByText('Couvert needs the camera to scan your paper documents.'),
  ).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Upload a file instead')).toBeVisible();
});
