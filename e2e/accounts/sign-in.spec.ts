import {
  expectActiveAccount,
  NEW_PASSWORD,
  submitSignIn,
} from '../actions/accounts';
import { readDeviceStorage, setDeviceSwitch } from '../actions/device';
import { fillFields } from '../actions/forms';
import { openSettingsRow } from '../actions/navigation';
import {
  createApiClient,
  createUser,
  openSignedIn,
  type TestUser,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getButton, getHeading, getRow } from '../support/locators';
import { waitForMailCode } from '../support/outgoingMail';
import { expect, test } from '../support/test';

async function getSessionStatus(user: TestUser) {
  return (await createApiClient(user).get('/me', { validateStatus: null }))
    .status;
}

test('an e-mail address signs in with capitals and outer spaces', async ({
  page,
}) => {
  const user = await createUser({ name: 'Lena Brändli' });
  await page.goto('/');
  await getButton(page, 'Sign in').click();

  await submitSignIn(page, { ...user, email: ` ${user.email.toUpperCase()} ` });

  await expect(page.getByText('Hello, Lena')).toBeVisible();
});

test('a password reset signs out the other, open phone', async ({
  page,
  browser,
}) => {
  const user = await createUser();
  const otherPhone = await browser.newPage();
  await openSignedIn(otherPhone, user);
  await expectActiveAccount(otherPhone, 'Private');

  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot your password?').click();
  await fillFields(page, { 'E-mail': user.email });
  await getButton(page, 'Send code').click();
  await fillFields(page, {
    '6-digit code': await waitForMailCode(user.email),
    'New password': NEW_PASSWORD,
  });
  await getButton(page, 'Save and sign in').click();
  await getRow(page, user.name).click();

  await expect(getButton(otherPhone, 'Register')).toBeVisible();
  expect(await readDeviceStorage(otherPhone)).not.toContain(user.postboxEmail);
  await otherPhone.close();
});

test('a changed password works at the next sign-in', async ({ page }) => {
  const user = await createUser({ name: 'Lena Brändli' });
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Security');
  await getRow(page, 'Change password').click();
  await fillFields(page, {
    'Current password': user.password,
    'New password': NEW_PASSWORD,
  });
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'Security')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, { ...user, password: NEW_PASSWORD });

  await expect(page.getByText('Hello, Lena')).toBeVisible();
});

test('sign-out revokes the session on the server', async ({ page }) => {
  const user = await createUser();
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Sign out');

  await expect.poll(() => getSessionStatus(user)).toBe(401);
});

test('an offline sign-out is revoked on reconnecting after a restart', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await expectActiveAccount(page, 'Private');
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await openSettingsRow(page, 'Sign out');
  await expect(getButton(page, 'Register')).toBeVisible();
  expect(await getSessionStatus(user)).toBe(200);

  await page.reload();
  await setDeviceSwitch(page, 'connectivity', 'online');

  await expect.poll(() => getSessionStatus(user)).toBe(401);
});

test('an unreachable server counts as offline until it answers again', async ({
  page,
}) => {
  await page.route(`${API_URL}/**`, route => route.abort('connectionrefused'));
  await openSignedIn(page, await createUser());
  await expect(getHeading(page, "You're offline")).toBeVisible();

  await page.unrouteAll();

  await expectActiveAccount(page, 'Private');
  await expect(page.getByText("You're offline")).toHaveCount(0);
});
