import { readDeviceStorage } from '../actions/device';
import { openSettingsRow, openTab } from '../actions/navigation';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { deliverScheduledBill } from '../support/invoices';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRow,
  getSheet,
} from '../support/locators';
import { expect, test } from '../support/test';

test('"Delete now" in Document Detail leaves nothing of the document on the phone', async ({
  page,
}) => {
  const user = await createUser();
  const { documentId } = await deliverLetter(user, {
    letter: 'tax_return',
    subject: 'Tax return',
  });
  await createApiClient(user).delete(`/documents/${documentId}`);
  await openSignedIn(page, user);
  await openSettingsRow(page, 'Trash');
  await getRow(page, 'Tax return').click();
  await expect.poll(() => readDeviceStorage(page)).toContain('hasViewerPdf');

  await getButton(page, 'Delete now').click();
  await getButton(page, 'Delete for good').click();

  await expect(getHeading(page, 'The trash is empty')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Tax return');
});

test('"Delete now" in the trash removes an invoice that was marked as paid', async ({
  page,
}) => {
  const user = await createUser();
  const api = createApiClient(user);
  const { documentId, invoiceId } = await deliverLetter(user, {
    subject: 'Electricity',
  });
  await api.post(`/invoices/${invoiceId}/mark-paid`);
  await api.delete(`/documents/${documentId}`);
  await openSignedIn(page, user);
  await openTab(page, 'Invoices');
  await openTab(page, 'Paid');
  await expect(getRow(page, 'Aarlicht Energie AG')).toBeVisible();
  await openSettingsRow(page, 'Trash');

  await getButton(page, 'Delete now: Electricity').click();
  await getButton(page, 'Delete for good').click();

  await getButton(page, 'Back').click();
  await openTab(page, 'Invoices');
  await expect(getHeading(page, 'No paid invoices yet')).toBeVisible();
});

test('a bulk deletion names and keeps the document with a scheduled payment', async ({
  page,
}) => {
  const user = await createUser({ balanceChf: '500.00' });
  await deliverLetter(user, { letter: 'tax_return', subject: 'Tax return' });
  await deliverScheduledBill(user, 'Electricity');
  await openSignedIn(page, user);
  await getButton(page, 'Select').click();
  await getCheckbox(page, 'Tax return').click();
  await getCheckbox(page, 'Electricity').click();

  await getButton(page, 'Delete').click();
  await expect(getSheet(page)).toContainText(
    /a payment is scheduled.*Electricity/,
  );
  await getButton(page, 'Move to trash').click();

  await expect(page.getByRole('alert')).toContainText('Moved to the trash');
  await expect(getRow(page, 'Tax return')).toBeHidden();
  await expect(getRow(page, 'Electricity')).toBeVisible();
});
