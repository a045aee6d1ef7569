import type { Locator } from '@playwright/test';
import {
  createBusiness,
  createEmailAddress,
  inviteMember,
} from '../actions/accounts';
import { openSettingsRow } from '../actions/navigation';
import { addMember, createUser, openSignedIn } from '../support/accounts';
import { getButton, getField } from '../support/locators';
import { expect, test } from '../support/test';

const LONG_NAME = 'Marie-Antoinette von Allmen-Schönenberger';
const LONG_LOCAL_PART = 'marie-antoinette.vonallmen-schoenenberger';

test.use({ viewport: { width: 320, height: 568 } });

function isTruncated(text: Locator) {
  return text.evaluate(element => element.scrollWidth > element.clientWidth);
}

test('a member row shows a long name and address whole', async ({ page }) => {
  const { owner, business } = await createBusiness();
  const email = createEmailAddress(LONG_LOCAL_PART);
  await addMember(business, await createUser({ name: LONG_NAME, email }));
  await openSignedIn(page, owner, business);

  await openSettingsRow(page, 'Business Account Management');

  expect(await isTruncated(page.getByText(LONG_NAME))).toBe(false);
  expect(await isTruncated(page.getByText('vonallmen-'))).toBe(false);
});

test('Invitation Join shows a long address whole', async ({ page }) => {
  const { owner, business } = await createBusiness();
  const email = createEmailAddress(LONG_LOCAL_PART);

  await page.goto((await inviteMember(owner, business, email)).linkPath);

  expect(await isTruncated(page.getByText('vonallmen-'))).toBe(false);
});

test('the password field of a deletion needs no scrolling', async ({
  page,
}) => {
  await openSignedIn(page, await createUser({ balanceChf: '50.00' }));

  await openSettingsRow(page, 'Delete my data');
  await getButton(page, 'Request deletion').click();

  await expect(getField(page, 'Confirm with your password')).toBeInViewport({
    ratio: 1,
  });
});
