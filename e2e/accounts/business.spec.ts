import {
  BUSINESS_NAME,
  createBusiness,
  createEmployee,
  expectActiveAccount,
  inviteMember,
  submitSignIn,
} from '../actions/accounts';
import { readDeviceStorage } from '../actions/device';
import { fillFields } from '../actions/forms';
import { openSettingsRow } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getHeading, getRow } from '../support/locators';
import { expect, test } from '../support/test';

test('a new business account opens without the mail of the private account', async ({
  page,
}) => {
  const user = await createUser();
  const letter = await deliverLetter(user);
  await openSignedIn(page, user);
  await expect(page.getByText(letter.title)).toBeVisible();

  await getRow(page, 'Switch account').click();
  await getButton(page, 'Create a business account').click();
  await fillFields(page, {
    'Business name': 'Velowerk AG',
    'Business address in Switzerland': 'Werkstrasse 8',
    Postcode: '3014',
    Town: 'Bern',
  });
  await getButton(page, 'Create account').click();

  await expectActiveAccount(page, 'Velowerk AG');
  expect(await page.getByText(letter.title).count()).toBe(0);
});

test('an invitee with a login signs in to accept', async ({ page }) => {
  const { owner, business } = await createBusiness();
  const invitee = await createUser();
  const { linkPath } = await inviteMember(owner, business, invitee.email);

  await page.goto(linkPath);
  await getButton(page, 'Sign in to accept').click();
  await submitSignIn(page, invitee);
  await getButton(page, 'Join business account').click();

  await expectActiveAccount(page, BUSINESS_NAME);
});

test("a revoked member's open app leaves the account and erases its data", async ({
  page,
  browser,
}) => {
  const { owner, business } = await createBusiness();
  const { documentId } = await deliverLetter(business);
  const employeePage = await browser.newPage();
  await openSignedIn(employeePage, await createEmployee(business), business);
  await expect
    .poll(() => readDeviceStorage(employeePage))
    .toContain(documentId);

  await openSignedIn(page, owner, business);
  await openSettingsRow(page, 'Business Account Management');
  await getRow(page, 'Nadia Caflisch').click();
  await getButton(page, 'Revoke access').click();
  await expect(getHeading(page, 'Revoke access?')).toBeVisible();
  await getButton(page, 'Revoke access').click();

  await expect(
    employeePage.getByText('You have no account at the moment.'),
  ).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(employeePage))
    .not.toContain(business.accountId);
  await employeePage.close();
});
