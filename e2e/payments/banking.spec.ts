import type { Page } from '@playwright/test';
import { openSettingsRow } from '../actions/navigation';
import {
  answerConsentPage,
  expectInvoiceStatus,
  getPayButton,
  openNewInvoice,
  payInvoice,
} from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { creditTopUp, expireConsent } from '../support/bank';
import { getButton, getRadio } from '../support/locators';
import { expect, test } from '../support/test';

async function addFirnbank(page: Page, decision: 'allow' | 'decline') {
  await getButton(page, 'Add bank').click();
  await getRadio(page, 'Firnbank').click();
  await answerConsentPage(getButton(page, 'Continue to Firnbank'), decision);
}

test('linking a bank from an invoice returns to it with the bank selected', async ({
  page,
}) => {
  await openNewInvoice(page, {});

  await addFirnbank(page, 'allow');

  await expect(getPayButton(page)).toBeEnabled();
  await expect(getRadio(page, 'Firnbank')).toBeChecked();
});

test('a declined consent is explained', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await openSettingsRow(page, 'Bank Accounts');

  await addFirnbank(page, 'decline');

  await expect(
    page.getByText('You declined the consent at your bank'),
  ).toBeVisible();
});

test('an expired bank account pays again after Reconnect', async ({ page }) => {
  const { user } = await openNewInvoice(page, { bankIds: ['aarhorn'] });
  await expireConsent(user, 'aarhorn');

  await answerConsentPage(
    getButton(page, /Connection expired.*Reconnect/),
    'allow',
  );
  await expect(page.getByText('Bank Aarhorn is connected')).toBeVisible();
  await payInvoice(page);

  await expectInvoiceStatus(page, 'Scheduled');
});

test('a bank account can be removed', async ({ page }) => {
  await openSignedIn(page, await createUser({ bankIds: ['aarhorn'] }));
  await openSettingsRow(page, 'Bank Accounts');

  await getButton(page, 'Actions for Bank Aarhorn').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Remove bank account').click();

  await expect(page.getByText('No bank linked yet')).toBeVisible();
});

test('a top-up appears in the movements without a refresh', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await openSettingsRow(page, 'Transaction Account');
  await expect(page.getByText('No movements yet')).toBeVisible();

  await creditTopUp(user, '1300.00');

  await expect(page.getByText('+1’300.00')).toBeVisible();
});

test('the top-up instructions are shared as a PDF', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await openSettingsRow(page, 'Transaction Account');
  await getButton(page, 'Top up by bank transfer').click();
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'Share payment details').click();

  expect((await downloadPromise).suggestedFilename()).toBe(
    'Couvert top-up.pdf',
  );
});
