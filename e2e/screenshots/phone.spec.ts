import { setDeviceSwitch } from '../actions/device';
import { shareFiles } from '../actions/deviceEvents';
import { openTab } from '../actions/navigation';
import {
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { getButton, getHeading, getRow } from '../support/locators';
import { expect } from '../support/test';
import { test } from './accountsFixtures';

test('app lock', async ({ page, t, person, captureWithText }) => {
  await openSignedIn(page, await createUser(person));
  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('security.title')).click();
  await page.getByRole('switch', { name: t('appLock.title') }).click();
  await captureWithText('lock-setting', t('appLock.delay.title'));
  await getRow(page, t('appLock.delay.title')).click();
  await captureWithText('lock-delay', t('appLock.delay.subtitle'));

  await setDeviceSwitch(page, 'deviceAuthentication', 'fails');
  await page.reload();
  await captureWithText('lock-screen', t('appLock.screen.unlockWith.faceId'));
});

test('notification permission', async ({
  page,
  t,
  person,
  captureWithText,
}) => {
  await openSignedIn(page, await createUser(person));
  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('settings.notifications.title')).click();

  for (const status of ['undetermined', 'granted', 'denied'] as const) {
    await setDeviceSwitch(page, 'notificationPermission', status);
    await captureWithText(
      `notifications-${status}`,
      t(`notifications.permission.${status}.title`),
    );
  }
});

test('shared files', async ({ page, t, person, captureWithText }) => {
  const user = await createUser(person);
  await createBusinessAccount(user, { name: 'Atelier Lindhorn GmbH' });
  await openSignedIn(page, user);
  await expect(getHeading(page, t('common.tabs.postbox'))).toBeVisible();

  await shareFiles(page, {
    'Mietvertrag 2027.pdf': '%PDF-1.7',
    'Belege.zip': 'PK\x03\x04',
  });
  await captureWithText('share-in', 'Belege.zip');
  await getButton(page, new RegExp(`^${t('shareIn.account')}`)).click();
  await captureWithText('share-in-account', 'Atelier Lindhorn GmbH');
});
