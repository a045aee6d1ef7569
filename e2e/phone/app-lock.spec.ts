import { setDeviceSwitch } from '../actions/device';
import { leaveAndReopenApp, shareFiles } from '../actions/deviceEvents';
import { openSettingsRow } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton, getHeading, getRadio, getRow } from '../support/locators';
import { expect, test } from '../support/test';

test('a locked app opens a share only after the authentication', async ({
  page,
}) => {
  await openSignedIn(page, await createUser());
  await openSettingsRow(page, 'Security');
  await page.getByRole('switch', { name: 'App lock' }).click();
  await getRow(page, 'Lock after').click();
  await getRadio(page, 'Immediately').click();

  await setDeviceSwitch(page, 'deviceAuthentication', 'fails');
  await leaveAndReopenApp(page);
  await shareFiles(page, { 'Mietvertrag.txt': 'Sehr geehrte Damen' });
  await getButton(page, 'Unlock with Face ID').click();
  await expect(getHeading(page, 'Couvert is locked')).toBeVisible();
  await expect(page.getByRole('switch')).toBeHidden();

  await setDeviceSwitch(page, 'deviceAuthentication', 'succeeds');
  await getButton(page, 'Unlock with Face ID').click();

  await expect(getButton(page, 'Save 1 file')).toBeVisible();
});
