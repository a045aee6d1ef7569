import { expect, type Page } from '@playwright/test';
import type { ResponseBody } from '../../src/api/types';
import {
  createApiClient,
  type TestAccount,
  type TestUser,
} from '../support/accounts';
import { setDeviceSwitch } from './device';

export async function openScan(page: Page) {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('button', { name: /^Scan, Paper letters/ }).click();
}

/** Ends on the page review. The camera's first two pages are a QR-bill from Telvora Schweiz AG. */
export async function capturePages(page: Page, pageCount: number) {
  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await openScan(page);
  for (let number = 1; number <= pageCount; number++) {
    await page.getByRole('button', { name: 'Capture page' }).click();
    await expect(
      page.getByRole('heading', { name: `Page ${number + 1}` }),
    ).toBeVisible();
  }
  await page.getByRole('button', { name: 'Review' }).click();
}

export async function saveScan(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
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
