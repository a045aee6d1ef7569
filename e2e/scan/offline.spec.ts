import type { Page } from '@playwright/test';
import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { capturePages, listDocuments, saveScan } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getHeading,
  getPageImage,
  getRow,
} from '../support/locators';
import { expect, test } from '../support/test';

/** Restarts the app once its throttled cache write has stored `cachedText`. */
async function restartApp(page: Page, cachedText: string) {
  await page.waitForFunction(
    text => JSON.stringify(localStorage).includes(text),
    cachedText,
  );
  await page.reload();
}

test('a QR-bill scanned offline survives a restart and becomes one document and one invoice', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await expect(page.getByText(user.postboxEmail)).toBeVisible();
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await capturePages(page, 2);
  await saveScan(page, 'Phone bill');

  await restartApp(page, user.postboxEmail);
  await expect(getRow(page, 'Phone bill, Queued')).toBeVisible();
  await setDeviceSwitch(page, 'connectivity', 'online');

  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([
      {
        title: 'Phone bill',
        pageCount: 2,
        invoice: { status: 'open', amount: '113.80' },
      },
    ]);
  await openTab(page, 'Invoices');
  await expect(getButton(page, /Telvora Schweiz AG.*CHF.113\.80/)).toHaveCount(
    1,
  );
});

test('an opened document stays readable after a restart without a server', async ({
  page,
}) => {
  const user = await createUser();
  await deliverLetter(user, { subject: 'Household policy' });
  await openSignedIn(page, user);
  const row = getRow(page, 'Household policy');
  const firstPage = getPageImage(page);
  await row.click();
  await expect(firstPage).toBeVisible();

  await page.route(`${API_URL}/**`, route => route.abort());
  await restartApp(page, 'hasViewerPdf\\":true');
  await row.click();

  await expect(firstPage).toBeVisible();
});

test('captured pages are offered again after a restart', async ({ page }) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await capturePages(page, 2);

  await page.reload();
  await getButton(page, 'Continue').click();
  await saveScan(page, 'Phone bill');

  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([{ title: 'Phone bill', pageCount: 2 }]);
});

test('an opened document is shared from the offline Archive after a restart', async ({
  page,
}) => {
  const user = await createUser();
  await deliverLetter(user, { subject: 'Household policy' });
  await openSignedIn(page, user);
  await getRow(page, 'Household policy').click();
  await expect(getPageImage(page)).toBeVisible();
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await restartApp(page, 'hasViewerPdf\\":true');

  await openTab(page, 'Archive');
  await expect(getHeading(page, 'On this phone')).toBeVisible();
  await getRow(page, 'Household policy').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  expect((await download).suggestedFilename()).toBe('Household policy.pdf');
});
