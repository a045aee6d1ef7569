import {
  BUSINESS_NAME,
  createBusiness,
  createEmailAddress,
  submitSignIn,
} from '../actions/accounts';
import { readDeviceStorage } from '../actions/device';
import { fillFields } from '../actions/forms';
import { openSettingsRow } from '../actions/navigation';
import { addMember, createUser, openSignedIn } from '../support/accounts';
import {
  getButton,
  getField,
  getHeading,
  getRadio,
  getRow,
} from '../support/locators';
import { waitForMail, waitForMailCode } from '../support/outgoingMail';
import { expect, test } from '../support/test';

test('a changed e-mail address signs in, and the old one is notified', async ({
  page,
}) => {
  const user = await createUser();
  const email = createEmailAddress('lena');
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Change e-mail address');
  await fillFields(page, {
    'New e-mail address': email,
    'Current password': user.password,
  });
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill(await waitForMailCode(email));
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await fillFields(page, { 'E-mail': email, Password: user.password });
  await getButton(page, 'Sign in').click();
  const signInMail = await waitForMail(
    email,
    ({ subject }) => subject === 'Your sign-in code',
  );
  await getField(page, '6-digit code').fill(signInMail.code!);

  await expect(page.getByText('Hello, Lena')).toBeVisible();
  expect((await waitForMail(user.email)).subject).toBe(
    'Your e-mail address was changed',
  );
});

test('a lost phone is signed out from the device list', async ({
  page,
  browser,
}) => {
  const user = await createUser();
  const lostPhone = await browser.newPage();
  await lostPhone.goto('/');
  await getButton(lostPhone, 'Sign in').click();
  await submitSignIn(lostPhone, user);
  await expect(lostPhone.getByText('Hello, Lena')).toBeVisible();
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Security');
  await getButton(page, 'Sign out, iPhone').click();

  await expect(getButton(lostPhone, 'Register')).toBeVisible();
  await lostPhone.close();
});

test('an owner hands the business over and leaves it', async ({ page }) => {
  const { owner, business } = await createBusiness();
  await addMember(business, await createUser(), { role: 'admin' });
  await openSignedIn(page, owner, business);

  await openSettingsRow(page, 'Hand over the account');
  await getRadio(page, 'Lena Brändli').click();
  await fillFields(page, { 'Confirm with your password': owner.password });
  await getButton(page, 'Hand over').click();
  await getRow(page, 'Leave this account').click();
  await getButton(page, 'Leave account').click();

  await expect(getHeading(page, 'Hello, Reto')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain(BUSINESS_NAME);
});
