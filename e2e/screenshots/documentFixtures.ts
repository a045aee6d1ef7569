import { expect, type Page, type Route } from '@playwright/test';
import { createUser, type TestAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getSheet } from '../support/locators';
import { test as base } from './commonFixtures';

export const LONG_TITLE =
  'Krankenversicherungsprämienabrechnung Januar bis Dezember';
export const LONG_SENDER =
  'Allgemeine Gebäudeversicherungsgenossenschaft Oberlindau';

export const test = base.extend<{
  /** Captures the screen once placeholders are gone, requests have ended and the sheet is stable. */
  captureLoaded: (name: string) => Promise<void>;
}>({
  captureLoaded: async ({ page, t, captureScreen }, provide) => {
    const pendingRequests = new Set();
    page.on('request', request => pendingRequests.add(request));
    page.on('requestfinished', request => pendingRequests.delete(request));
    page.on('requestfailed', request => pendingRequests.delete(request));
    page.on('domcontentloaded', () => pendingRequests.clear());

    await provide(async name => {
      await page.getByRole('heading').first().hover({ trial: true });
      await expect(
        page.getByRole('progressbar', { name: t('ui.loading') }),
      ).toHaveCount(0);
      await expect.poll(() => pendingRequests.size).toBe(0);
      await captureScreen(name);
    });
  },
});

function deliverExtremeBill(account: TestAccount) {
  return deliverLetter(account, {
    senderName: LONG_SENDER,
    subject: LONG_TITLE,
    amount: '999999.99',
    accountNumber: '990099',
  });
}

export async function createUserWithMail(usesExtremeData: boolean) {
  const user = await createUser({ name: 'Lena Brändli', hasSampleMail: true });
  if (usesExtremeData) {
    await deliverExtremeBill(user);
  }
  return user;
}

/** Handles the API requests whose path matches `pathPattern`. The latest handler wins. */
export function interceptApi(
  page: Page,
  pathPattern: RegExp,
  handleRoute: (route: Route) => unknown,
) {
  return page.route(
    url => url.origin === API_URL && pathPattern.test(url.pathname),
    handleRoute,
  );
}

export async function closeSheet(page: Page, buttonName: string) {
  await getButton(getSheet(page), buttonName).click();
}
