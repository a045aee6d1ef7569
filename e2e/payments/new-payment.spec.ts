import { randomUUID } from 'node:crypto';
import { fillFields } from '../actions/forms';
import { openSettingsRow, openTab } from '../actions/navigation';
import {
  CREDITOR_NAME,
  expectInvoiceStatus,
  payInvoice,
} from '../actions/payments';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { listBankPayments } from '../support/bank';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getHeading, getRow, getSheet } from '../support/locators';
import {
  createNewPayment,
  markPaid,
  RENT,
  runRepeats,
} from '../support/newPayments';
import { expect, test } from '../support/test';

test('a new payment reaches the bank without a document', async ({ page }) => {
  const reference = randomUUID();
  await openSignedIn(page, await createUser({ bankIds: ['aarhorn'] }));

  await getButton(page, 'Add').click();
  await getRow(getSheet(page), 'New payment').click();
  await page.getByRole('searchbox').fill(RENT.iban);
  await getRow(page, 'Pay to a new IBAN').click();
  await fillFields(page, {
    Creditor: 'Annina Derungs',
    Reference: reference,
    Amount: '260',
    Town: 'Chur',
  });
  await getButton(page, 'Continue').click();
  await payInvoice(page);

  await expectInvoiceStatus(page, 'Paid');
  expect(await listBankPayments(reference)).toMatchObject([
    { iban: RENT.iban, amount: '260.00', status: 'executed' },
  ]);
});

test('a repeat on the 31st crosses the year’s end and February', async ({
  page,
}) => {
  const year = new Date().getFullYear() + 1;
  const lastFebruaryDay = new Date(year + 1, 2, 0).getDate();
  const user = await createUser({ bankIds: ['aarhorn'] });
  const api = createApiClient(user);
  await markPaid(
    api,
    await createNewPayment(api, { dueDate: `${year}-10-31` }),
    '2025-10-31',
  );
  await openSignedIn(page, user);
  await openTab(page, 'Invoices');
  await openTab(page, 'Paid');
  await getRow(page, RENT.creditorName).click();
  await getRow(page, /^Repeat Off/).click();
  await getButton(page, 'Repeat monthly').click();
  await expect(getRow(page, /^Repeat Monthly/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Open');

  await runRepeats(user, `${year + 1}-03-21`);
  await runRepeats(user, `${year + 1}-03-21`);

  await expect(page.getByText(/^Due \d/)).toHaveText([
    `Due 30.11.${year}`,
    `Due 31.12.${year}`,
    `Due 31.01.${year + 1}`,
    `Due ${lastFebruaryDay}.02.${year + 1}`,
    `Due 31.03.${year + 1}`,
  ]);
  await expect(page.getByText('Possible copy')).toBeHidden();
});

test('the totals equal the worked sums', async ({ page }) => {
  const user = await createUser();
  const api = createApiClient(user);
  const bill = { senderName: CREDITOR_NAME, subject: 'Electricity' };
  for (const [amount, paidDate] of [
    ['248.65', '2024-12-31'],
    ['0.35', '2024-12-01'],
    ['80.00', '2025-01-01'],
  ]) {
    const { invoiceId } = await deliverLetter(user, { ...bill, amount });
    await markPaid(api, invoiceId, paidDate);
  }
  const euroDetails = {
    creditorName: CREDITOR_NAME,
    amount: '354.00',
    currency: 'EUR',
  };
  await markPaid(api, await createNewPayment(api, euroDetails), '2024-12-15');
  await markPaid(api, await createNewPayment(api), '2024-03-01');
  await openSignedIn(page, user);

  await openTab(page, 'Invoices');
  await openTab(page, 'Paid');
  await getButton(page, 'Previous year').click();
  // 248.65 + 0.35 + 1670.00, of which the first two fall in December.
  await expect(page.getByText('CHF 1’919.00', { exact: true })).toBeVisible();
  await expect(getHeading(page, 'December 2024').locator('..')).toContainText(
    'CHF 249.00 + EUR 354.00',
  );

  // 248.65 + 0.35 + 80.00.
  const creditorTotal = page
    .getByText('4 invoices · CHF 329.00 + EUR 354.00 paid')
    .filter({ visible: true });
  await openTab(page, 'Archive');
  await page.getByRole('searchbox').fill('aarlicht');
  await expect(creditorTotal).toBeVisible();

  await openSettingsRow(page, 'Partners');
  await getRow(page, CREDITOR_NAME).click();
  await expect(creditorTotal).toBeVisible();
});
