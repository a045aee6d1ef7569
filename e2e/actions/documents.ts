import { expect, type Page } from '@playwright/test';
import { getButton, getCheckbox, getRow, getSheet } from '../support/locators';
import { openTab } from './navigation';

export async function searchArchive(page: Page, query: string) {
  await openTab(page, 'Archive');
  await page.getByRole('searchbox').fill(query);
}

/** Creates and selects a tag in the open tag sheet. */
export async function createTag(page: Page, name: string) {
  await getSheet(page).getByRole('searchbox').fill(name);
  await getButton(page, `Create “${name}”`).click();
  await expect(getCheckbox(page, name)).toBeChecked();
}

export async function chooseDocumentMenuItem(page: Page, name: string) {
  await getButton(page, 'More actions').click();
  await getButton(getSheet(page), name).click();
}

/** Drags the row `text` horizontally by `distance` and keeps the pointer pressed. */
export async function dragRow(page: Page, text: string, distance: number) {
  const row = getRow(page, text);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
}

export async function swipeRow(
  page: Page,
  text: string,
  direction: 'left' | 'right',
) {
  await dragRow(page, text, direction === 'right' ? 140 : -140);
  await page.mouse.up();
}
