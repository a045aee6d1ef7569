import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  CREDITOR_NAME,
  expectInvoiceStatus,
  getPayButton,
  openNewInvoice,
  ORDINARY_IBAN,
  payInvoice,
} from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { listBankPayments } from '../support/bank';
import { deliverLetter } from '../support/incomingMail';

test('"This is an invoice" sends typed details to the bank in normalised form', async ({
  page,
}) => {
  const user = await createUser({ bankIds: ['aarhorn'] });
  const { title } = await deliverLetter(user, { letter: 'bike_warranty' });
  const reference = `Order ${randomUUID()}`;
  await openSignedIn(page, user);
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'This is an invoice' }).click();

  await page.getByLabel('Creditor', { exact: true }).fill('Velowerk Rietwyl');
  await page.getByLabel('IBAN / QR-IBAN').fill('ch93 0076 2011 6238 5295 7');
  await page.getByLabel('Reference').fill(reference);
  await page.getByRole('textbox', { name: 'Amount' }).fill('1 234,50');
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('radio', { name: 'EUR' }).click();
  await page.getByLabel('Town').fill('Rietwyl');
  await page.getByLabel('Country code').fill('ch');
  await payInvoice(page);

  await expect
    .poll(() => listBankPayments(reference))
    .toMatchObject([{ iban: ORDINARY_IBAN, amount: '1234.50' }]);
});

test('Pay shows the error of a wrong QR reference on its field', async ({
  page,
}) => {
  await openNewInvoice(
    page,
    { bankIds: ['aarhorn'] },
    { details: { reference: '210000000003139471430009018' } },
  );

  await getPayButton(page).click();

  await expect(page.getByText('This QR reference is not valid.')).toBeVisible();
  await expect(page.getByLabel('Reference')).toBeFocused();
});

test('"Mark as paid" is reversible', async ({ page }) => {
  await openNewInvoice(page, {});
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Mark as paid' }).click();
  await expectInvoiceStatus(page, 'Paid');

  await page.getByRole('button', { name: 'Mark as unpaid' }).click();

  await expectInvoiceStatus(page, 'Open');
});

test('Undo restores an invoice after "Not an invoice"', async ({ page }) => {
  await openNewInvoice(page, {});
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Not an invoice' }).click();
  await expect(page.getByText('No open invoices')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: CREDITOR_NAME })).toBeVisible();
});
