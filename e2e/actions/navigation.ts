import type { Page } from '@playwright/test';
import { getRow, getTab } from '../support/locators';

export async function openTab(page: Page, name: string) {
  await getTab(page, name).click();
}

export async function openSettingsRow(page: Page, name: string) {
  await openTab(page, 'Settings');
  await getRow(page, name).click();
}
