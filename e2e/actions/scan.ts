import { expect, type Page } from '@playwright/test';
import type { ResponseBody } from '../../src/api/types';
import {
  createApiClient,
  type TestAccount,
  type TestUser,
} from '../support/accounts';
import { getButton, getField, getHeading } from '../support/locators';
import { setDeviceSwitch } from './device';

export async function openScan(page: Page) {
  await getButton(page, 'Add').click();
  await getButton(page, /^Scan, Paper letters/).click();
}

/** Ends on the page review. The camera's first two pages are a QR-bill from Telvora Schweiz AG. */
export async function capturePages(page: Page, pageCount: number) {
  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await openScan(page);
  for (let number = 1; number <= pageCount; number++) {
    await getButton(page, 'Capture page').click();
    await expect(getHeading(page, `Page ${number + 1}`)).toBeVisible();
  }
  await getButton(page, 'Review').click();
}

/** Presses and holds the first of several pages. */
export async function holdFirstPage(page: Page) {
  const firstPage = getButton(page, 'Enlarge page 1');
  // The grid ignores a press until it has positioned each page absolutely.
  const positionedItem = page
    .locator('[style*="position: absolute"]')
    .filter({ has: firstPage, hasNot: getButton(page, 'Enlarge page 2') });
  await expect(positionedItem).toBeAttached();
  await firstPage.hover();
  await page.mouse.down();
}

export async function saveScan(page: Page, name: string) {
  await getField(page, 'Name').fill(name);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Document saved')).toBeVisible();
}

/** Scans one page while offline, so that it stays in the upload queue. */
export async function queueScan(page: Page, name: string) {
  await capturePages(page, 1);
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await saveScan(page, name);
}

export async function listDocuments(
  user: TestUser,
  account: TestAccount = user,
) {
  const response = await createApiClient(user, account).get<
    ResponseBody<'get', '/documents'>
  >('/documents?view=postbox');
  return response.data.items;
}
