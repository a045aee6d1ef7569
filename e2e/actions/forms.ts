import type { Page } from '@playwright/test';
import { getField } from '../support/locators';

export async function fillFields(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
}
