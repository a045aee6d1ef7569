import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { openTab } from '../actions/navigation';
import {
  confirmPayment,
  CREDITOR_NAME,
  expectInvoiceStatus,
  getPayButton,
  openInvoice,
  payInvoice,
} from '../actions/payments';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { deliverLetter, type LetterOptions } from '../support/incomingMail';
import { getButton, getCheckbox, getRadio, getRow } from '../support/locators';
import { expect, test } from '../support/test';

/** Opens a bill that differs by `changes` from one that is marked as paid. */
async function openSecondBill(page: Page, changes: LetterOptions) {
  const user = await createUser({ bankIds: ['aarhorn'] });
  const bill = { senderName: CREDITOR_NAME, referenceOf: randomUUID() };
  const { invoiceId } = await deliverLetter(user, bill);
  await createApiClient(user).post(`/invoices/${invoiceId}/mark-paid`);
  const secondBill = await deliverLetter(user, { ...bill, ...changes });
  await openSignedIn(page, user);
  await openInvoice(page);
  return secondBill;
}

test('a possible duplicate is paid after "Pay anyway"', async ({ page }) => {
  await openSecondBill(page, { subject: 'Zahlungserinnerung' });
  await expect(
    page.getByText('You may already have paid this bill'),
  ).toBeVisible();

  await getButton(page, 'Pay anyway').click();
  await confirmPayment(page);

  await expectInvoiceStatus(page, 'Scheduled');
});

test('"Archive without paying" removes a duplicate and archives its document', async ({
  page,
}) => {
  const { title } = await openSecondBill(page, {
    subject: 'Zahlungserinnerung',
  });

  await getButton(page, 'Archive without paying').click();

  await expect(page.getByText('No open invoices')).toBeVisible();
  await openTab(page, 'Archive');
  await expect(getRow(page, title)).toBeVisible();
});

test('a new IBAN of a known creditor is paid only after the checkbox', async ({
  page,
}) => {
  await openSecondBill(page, { accountNumber: '902716653' });
  await expect(page.getByText('New IBAN for this creditor')).toBeVisible();
  await expect(getRadio(page, 'Bank Aarhorn')).toBeChecked();
  await expect(getPayButton(page)).toBeDisabled();

  await getCheckbox(page, 'I have checked the new IBAN').click();
  await payInvoice(page);

  await expectInvoiceStatus(page, 'Scheduled');
});
