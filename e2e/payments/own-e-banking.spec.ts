import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { fillFields } from '../actions/forms';
import { openTab } from '../actions/navigation';
import {
  expectInvoiceStatus,
  openInvoice,
  ORDINARY_IBAN,
} from '../actions/payments';
import { deliverBills } from '../actions/paySeveral';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton, getRow, getSheet } from '../support/locators';
import { expect, test } from '../support/test';

async function readSharedFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await getRow(page, buttonName).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

test('a user without a bank exports a selection, shares the same file again and marks a bill as paid', async ({
  page,
}) => {
  const user = await createUser();
  await deliverBills(user, 2);
  await openSignedIn(page, user);
  await openTab(page, 'Invoices');
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, /^Review 2 payments/).click();

  await getRow(page, 'Pay in your own e-banking').click();
  await getRow(page, 'Export payment file').click();
  await fillFields(page, { 'Your IBAN': ORDINARY_IBAN });
  const paymentFile = await readSharedFile(page, 'Export and share');
  expect(paymentFile).toContain('<CtrlSum>300.10</CtrlSum>');
  await getButton(getSheet(page), 'Close').click();

  await openInvoice(page, 'Exported for e-banking');
  await expectInvoiceStatus(page, 'Open');
  expect(await readSharedFile(page, 'Share the same file')).toBe(paymentFile);

  await getButton(page, 'Mark as paid').click();
  await getButton(page, 'Save').click();
  await expectInvoiceStatus(page, 'Paid');
});
