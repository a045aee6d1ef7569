import { readFile } from 'node:fs/promises';
import { chooseDocumentMenuItem } from '../actions/documents';
import { DOCUMENT_PASSWORD, mailLockedBill, mailStack } from '../actions/pages';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton, getRow } from '../support/locators';
import { expect, test } from '../support/test';

test('a split makes two documents, and the bill moves with its page', async ({
  page,
}) => {
  const user = await createUser();
  const stack = await mailStack(user, 'This week', [
    { letter: 'rental_agreement' },
    { letter: 'electricity' },
  ]);
  await openSignedIn(page, user);
  await getRow(page, /This week.*CHF\s248\.65/).click();

  await chooseDocumentMenuItem(page, 'Edit pages');
  await getButton(page, 'Split after page 1').click();
  await getButton(page, 'Save as 2 documents').click();

  await expect(getRow(page, /^Seeholm.*This week.*1 page/)).toBeVisible();
  await getRow(page, /^Aarlicht.*CHF\s248\.65/).click();
  const download = page.waitForEvent('download');
  await getRow(page, 'Open original').click();
  expect(await readFile(await (await download).path())).toEqual(stack);
});

test('a password-protected bill is read once it is unlocked', async ({
  page,
}) => {
  const user = await createUser();
  await mailLockedBill(user, 'Your bill');
  await openSignedIn(page, user);
  await getRow(page, /Your bill.*Password-protected/).click();
  const passwordField = page.getByLabel('Document password');

  await passwordField.fill('wrong');
  await getButton(page, 'Unlock').click();
  await expect(page.getByText('does not open the file')).toBeVisible();
  await passwordField.fill(DOCUMENT_PASSWORD);
  await getButton(page, 'Unlock').click();

  await expect(getButton(page, 'Show full screen')).toBeVisible();
  await expect(getRow(page, /Aarlicht.*248\.65/)).toBeVisible();
});
