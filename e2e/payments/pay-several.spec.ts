import type { Page } from '@playwright/test';
import { AUTHENTICATION_MARK } from '../../dev/deviceSwitches';
import { openTab } from '../actions/navigation';
import { confirmPayment } from '../actions/payments';
import { deliverBills, interruptNextPayments } from '../actions/paySeveral';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { listBankPayments, setBankBehavior } from '../support/bank';
import type { DeliveredLetter } from '../support/incomingMail';
import { getButton, getHeading, getRow } from '../support/locators';
import { expect, test } from '../support/test';

const WITH_BANK = { bankIds: ['aarhorn'] };
const TAP_MARK = 'tap';

async function reviewAllInvoices(page: Page) {
  await openTab(page, 'Invoices');
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, /^Review \d/).click();
}

function countMarks(page: Page, name: string) {
  return page.evaluate(mark => performance.getEntriesByName(mark).length, name);
}

function listBankAmounts(bills: DeliveredLetter[]) {
  return Promise.all(
    bills.map(async ({ reference }) =>
      (await listBankPayments(reference)).map(({ amount }) => amount).join(),
    ),
  );
}

test('seven bills are paid with five taps and one prompt', async ({ page }) => {
  const user = await createUser(WITH_BANK);
  const bills = await deliverBills(user, 7);
  await openSignedIn(page, user);
  await page.evaluate(
    mark => addEventListener('pointerdown', () => performance.mark(mark), true),
    TAP_MARK,
  );

  await reviewAllInvoices(page);
  await expect(page.getByText('CHF 2’800.35', { exact: true })).toBeVisible();
  await confirmPayment(page);

  await expect(getHeading(page, '7 payments scheduled')).toBeVisible();
  expect(await countMarks(page, TAP_MARK)).toBe(5);
  expect(await countMarks(page, AUTHENTICATION_MARK)).toBe(1);
  await expect
    .poll(() => listBankAmounts(bills))
    .toEqual([1, 2, 3, 4, 5, 6, 7].map(hundreds => `${hundreds}00.05`));
});

test('a rejected payment is named, and only the others are archived', async ({
  page,
}) => {
  const user = await createUser(WITH_BANK);
  const [, rejectedBill] = await deliverBills(user, 3);
  await setBankBehavior(rejectedBill.reference, 'reject');
  await openSignedIn(page, user);
  await reviewAllInvoices(page);

  await confirmPayment(page);

  await expect(getHeading(page, '2 of 3 payments scheduled')).toBeVisible();
  await expect(getRow(page.getByRole('alert'), 'Fonaris')).toBeVisible();

  await getButton(page, 'Archive 2 documents').click();
  await getButton(page, 'Archive without tags').click();

  await expect(getButton(page, 'Archive 2 documents')).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeVisible();
  const postbox = await createApiClient(user).get('/documents?view=postbox');
  expect(postbox.data.items).toMatchObject([
    { id: rejectedBill.documentId, isUnread: false },
  ]);
});

test('a retry after a cut connection pays each bill once', async ({ page }) => {
  const user = await createUser(WITH_BANK);
  const bills = await deliverBills(user, 3);
  await openSignedIn(page, user);
  await reviewAllInvoices(page);
  await interruptNextPayments(page);
  await confirmPayment(page);
  await expect(page.getByText('2 payments are not confirmed')).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect(getHeading(page, '3 payments scheduled')).toBeVisible();
  await expect
    .poll(() => listBankAmounts(bills))
    .toEqual(['100.05', '200.05', '300.05']);
});
