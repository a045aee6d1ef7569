import type { Page } from '@playwright/test';
import {
  BUSINESS_NAME,
  createBusiness,
  createEmailAddress,
  createEmployee,
  expectActiveAccount,
  inviteMember,
  NEW_PASSWORD,
  submitSignIn,
} from '../actions/accounts';
import { fillFields } from '../actions/forms';
import { openSettingsRow } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

/** Drops the response to the request that `submit` sends to `path`, and waits for the reconnect. */
async function submitWithLostResponse(
  page: Page,
  path: string,
  submit: () => Promise<void>,
) {
  await page.route(
    API_URL + path,
    async route => {
      expect((await route.fetch()).status()).toBe(201);
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
  const healthCheck = page.waitForResponse(`${API_URL}/health`);
  await submit();
  await healthCheck;
  // The offline indicator disappears, and the form's error stays.
  await expect(page.getByText("You're offline")).toHaveCount(1);
}

test('the sign-in code can be confirmed again', async ({ page }) => {
  const user = await createUser({ name: 'Lena Brändli' });
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitWithLostResponse(page, '/auth/sign-in/confirm', () =>
    submitSignIn(page, user),
  );

  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Hello, Lena')).toBeVisible();
});

test('an invitee can join again', async ({ page }) => {
  const { owner, business } = await createBusiness();
  const { linkPath } = await inviteMember(
    owner,
    business,
    createEmailAddress('nadia'),
  );
  const submit = () => getButton(page, 'Join business account').click();
  await page.goto(linkPath);
  await fillFields(page, {
    'Full name': 'Nadia Caflisch',
    'Choose a password': NEW_PASSWORD,
  });
  await submitWithLostResponse(page, '/invitations/join', submit);

  await submit();

  await expectActiveAccount(page, BUSINESS_NAME);
});

test('a private account can be added again', async ({ page }) => {
  const { business } = await createBusiness();
  const submit = () => getButton(page, 'Create account').click();
  await openSignedIn(page, await createEmployee(business), business);
  await openSettingsRow(page, 'Add a private account');
  await fillFields(page, {
    'Date of birth': '02.11.1995',
    'Private address in Switzerland': 'Via Maistra 4',
    Postcode: '7000',
    Town: 'Chur',
  });
  await submitWithLostResponse(page, '/me/private-account', submit);

  await submit();

  await expectActiveAccount(page, 'Private');
});
