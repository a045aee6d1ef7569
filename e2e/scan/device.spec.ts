import type { Page } from '@playwright/test';
import { HAPTICS_MARK } from '../../dev/deviceSwitches';
import { setDeviceSwitch } from '../actions/device';
import { openNewInvoice, payInvoice } from '../actions/payments';
import {
  capturePages,
  holdFirstPage,
  listDocuments,
  openScan,
  queueScan,
  saveScan,
} from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton, getPageImage, getRow } from '../support/locators';
import { expect, test } from '../support/test';

function listHaptics(page: Page) {
  return page.evaluate(
    name =>
      performance
        .getEntriesByName(name)
        .map(mark => (mark as PerformanceMark).detail),
    HAPTICS_MARK,
  );
}

test('a queued scan is sent although the phone still reports no network', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await queueScan(page, 'Phone bill');

  await setDeviceSwitch(page, 'connectivity', 'stale');

  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([{ title: 'Phone bill' }]);
});

test('the page images of a scan swipe, and open the viewer on that page', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await capturePages(page, 2);
  await saveScan(page, 'Phone bill');
  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([
      { invoice: { status: 'open' }, extractionStatus: 'completed' },
    ]);
  await getRow(page, 'Phone bill').click();
  await expect(getPageImage(page)).toBeVisible();

  await getButton(page, 'Page 2 of 2').scrollIntoViewIfNeeded();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await getButton(page, 'Page 2 of 2').click();

  await expect(page.getByAltText('PDF page 2')).toBeInViewport();
});

test('the camera resumes after an interruption', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await setDeviceSwitch(page, 'camera', 'interrupted');
  await openScan(page);
  await expect(page.getByText(/^The camera is paused/)).toBeVisible();

  await setDeviceSwitch(page, 'camera', 'present');

  await expect(getButton(page, 'Capture page')).toBeEnabled();
});

test('capturing and dragging a page give haptic feedback', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await capturePages(page, 2);

  await holdFirstPage(page);

  await expect
    .poll(() => listHaptics(page))
    .toEqual(['capture', 'capture', 'reorder']);
});

test('a confirmed payment gives haptic feedback', async ({ page }) => {
  await openNewInvoice(page, { bankIds: ['aarhorn'] });

  await payInvoice(page);

  await expect.poll(() => listHaptics(page)).toEqual(['success']);
});

test.describe(() => {
  test.use({ expectedBrowserError: /The keychain is not available/ });

  test('the user stays signed in after a keychain error at launch', async ({
    page,
  }) => {
    const user = await createUser();
    await openSignedIn(page, user);
    await setDeviceSwitch(page, 'keychain', 'fails');
    await page.reload();
    await expect(page.getByText('Couvert could not start')).toBeVisible();

    await setDeviceSwitch(page, 'keychain', 'succeeds');
    await getButton(page, 'Try again').click();

    await expect(page.getByText(user.postboxEmail)).toBeVisible();
  });
});
