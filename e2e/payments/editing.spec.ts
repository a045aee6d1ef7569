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
import {
  getButton,
  getField,
  getRadio,
  getRow,
  getSheet,
} from '../support/locators';
import { expect, test } from '../support/test';

test('"This is an invoice" sends typed details to the bank in normalised form', async ({
  page,
}) => {
  const user = await createUser({ bankIds: ['aarhorn'] });
  const { title } = await deliverLetter(user, { letter: 'bike_warranty' });
  const reference = `Order ${randomUUID()}`;
  await openSignedIn(page, user);
  await getRow(page, title).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'This is an invoice').click();

  await page.getByLabel('Creditor', { exact: true }).fill('Velowerk Rietwyl');
  await getField(page, 'IBAN / QR-IBAN').fill('ch93 0076 2011 6238 5295 7');
  await getField(page, 'Reference').fill(reference);
  await getField(page, 'Amount').fill('1 234,50');
  await getButton(page, 'Currency, CHF').click();
  await getRadio(page, 'EUR').click();
  await getField(page, 'Town').fill('Rietwyl');
  await getField(page, 'Country code').fill('ch');
  await getPayButton(page).click();
  await expect(getRadio(page, /Bank Aarhorn/)).toBeVisible();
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
  await expect(getField(page, 'Reference')).toBeFocused();
});

test('"Mark as paid" is reversible', async ({ page }) => {
  await openNewInvoice(page, {});
  await getButton(page, 'More actions').click();
  await getButton(page, 'Mark as paid').click();
  await getButton(getSheet(page), 'Save').click();
  await expectInvoiceStatus(page, 'Paid');

  await getButton(page, 'Mark as unpaid').click();

  await expectInvoiceStatus(page, 'Open');
});

test('Undo restores an invoice after "Not an invoice"', async ({ page }) => {
  await openNewInvoice(page, {});
  await getButton(page, 'More actions').click();
  await getButton(page, 'Not an invoice').click();
  await expect(page.getByText('No open invoices')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getRow(page, CREDITOR_NAME)).toBeVisible();
});
