import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import {
  deliverLetter,
  type DeliveryOptions,
  type LetterOptions,
} from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { openTab } from './navigation';

export const CREDITOR_NAME = 'Aarlicht Energie AG';
export const ORDINARY_IBAN = 'CH9300762011623852957';

/** Opens the first invoice of the current segment whose row contains `rowText`. */
export async function openInvoice(page: Page, rowText = CREDITOR_NAME) {
  await openTab(page, 'Invoices');
  await getRow(page, rowText).click();
}

/** Creates a user with one bill, signs in and opens the bill's invoice. */
export async function openNewInvoice(
  page: Page,
  userOptions: Parameters<typeof createUser>[0],
  letterOptions: DeliveryOptions = {},
) {
  const user = await createUser(userOptions);
  const letter = await deliverLetter(user, {
    senderName: CREDITOR_NAME,
    ...letterOptions,
  });
  await openSignedIn(page, user);
  await openInvoice(page);
  return { user, ...letter };
}

/** Opens a bill that differs by `changes` from one that is marked as paid. Both get `details`. */
export async function openSecondBill(
  page: Page,
  changes: LetterOptions,
  details: DeliveryOptions['details'] = {},
) {
  const user = await createUser({ bankIds: ['aarhorn'] });
  const bill = {
    senderName: CREDITOR_NAME,
    referenceOf: randomUUID(),
    details,
  };
  const { invoiceId } = await deliverLetter(user, bill);
  await createApiClient(user).post(`/invoices/${invoiceId}/mark-paid`);
  const secondBill = await deliverLetter(user, { ...bill, ...changes });
  await openSignedIn(page, user);
  await openInvoice(page);
  return secondBill;
}

export function getPayButton(page: Page) {
  return getButton(page, /^Pay (CHF|EUR)/);
}

export async function confirmPayment(page: Page) {
  await getButton(page, 'Confirm and pay').click();
}

export async function payInvoice(page: Page) {
  await getPayButton(page).click();
  await confirmPayment(page);
}

export async function expectInvoiceStatus(page: Page, status: string) {
  const header = page.getByTestId('invoice-header').filter({ visible: true });
  await expect(header.getByText(status, { exact: true })).toBeVisible({
    timeout: 40_000,
  });
}

/** Clicks `trigger`, and answers the consent page that it opens. `iban` can also be "all". */
export async function answerConsentPage(
  trigger: Locator,
  decision: 'allow' | 'decline',
  iban?: string,
) {
  const popupPromise = trigger.page().waitForEvent('popup');
  await trigger.click();
  const consentPage = await popupPromise;
  if (iban) {
    await consentPage.locator(`input[value="${iban}"]`).check();
  }
  await consentPage.locator(`button[value="${decision}"]`).click();
}
