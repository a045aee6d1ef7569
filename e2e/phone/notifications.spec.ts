import { setDeviceSwitch } from '../actions/device';
import {
  getBadgeCount,
  launchFromNotification,
  listNotifications,
} from '../actions/deviceEvents';
import { openSettingsRow } from '../actions/navigation';
import { payInvoice } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { expect, test } from '../support/test';

test('a bill gets notifications that open it, until it is paid', async ({
  page,
}) => {
  const user = await createUser({ bankIds: ['aarhorn'] });
  await openSignedIn(page, user);

  await deliverLetter(user);
  await expect.poll(() => listNotifications(page)).toHaveLength(2);
  await expect.poll(() => getBadgeCount(page)).toBe(1);
  await launchFromNotification(page, (await listNotifications(page))[0]);
  await payInvoice(page);

  await expect.poll(() => listNotifications(page)).toEqual([]);
});

test('a denied permission is shown, and can be allowed in the system settings', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await setDeviceSwitch(page, 'notificationPermission', 'denied');
  await deliverLetter(user);
  await openSettingsRow(page, 'Notifications');
  await expect(page.getByText('Off for this phone')).toBeVisible();
  expect(await listNotifications(page)).toEqual([]);

  page.once('dialog', dialog => dialog.accept());
  await page.getByText('Open settings').click();

  await expect.poll(() => listNotifications(page)).toHaveLength(2);
});
