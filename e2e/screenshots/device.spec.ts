import { setDeviceSwitch } from '../actions/device';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getPageImage, getRow } from '../support/locators';
import { expect } from '../support/test';
import { test } from './documentFixtures';

test.use({ expectedBrowserError: /The keychain is not available/ });

test('page image, camera interruption and launch error', async ({
  page,
  t,
  captureWithText,
}) => {
  const user = await createUser();
  const { title } = await deliverLetter(user, { subject: 'Household policy' });
  await openSignedIn(page, user);
  await getRow(page, title).click();
  await expect(getPageImage(page)).toBeVisible();
  await captureWithText('document-page-image', '1 / 1');
  await getButton(page, t('common.back')).click();

  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await setDeviceSwitch(page, 'camera', 'interrupted');
  await getButton(page, t('common.tabs.add')).click();
  await getButton(page, new RegExp(`^${t('scan.title')},`)).click();
  await captureWithText(
    'scan-camera-interrupted',
    t('scan.camera.interrupted'),
  );

  await setDeviceSwitch(page, 'keychain', 'fails');
  await page.reload();
  await captureWithText('launch-error', t('common.launchError.title'));
});
