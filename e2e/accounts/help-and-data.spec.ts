import { readFile } from 'node:fs/promises';
import { openSettingsRow } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getHeading } from '../support/locators';
import { expect, test } from '../support/test';

test('Settings downloads all data and opens the privacy notice', async ({
  page,
}) => {
  const user = await createUser();
  await deliverLetter(user, { senderName: 'Aarlicht Energie AG' });
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Download all my data');
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export and share').click();
  // The archive stores its entries uncompressed.
  const archive = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(archive).toContain('Aarlicht Energie AG');
  expect(archive).toContain(user.email);

  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'Privacy notice' }).click();
  await expect(getHeading(await popupEvent, 'Privacy notice')).toBeVisible();
});
