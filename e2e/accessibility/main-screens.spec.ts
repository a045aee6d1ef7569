import type { Locator } from '@playwright/test';
import { openTab } from '../actions/navigation';
import { CREDITOR_NAME, getPayButton } from '../actions/payments';
import { capturePages } from '../actions/scan';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { checkAccessibility } from '../support/axe';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getField, getHeading, getRow } from '../support/locators';
import { test } from '../support/test';

/** Runs axe once `marker` is visible, enabled and stable. */
async function checkScreen(screenName: string, marker: Locator) {
  await marker.click({ trial: true });
  await checkAccessibility(marker.page(), screenName);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`axe finds no violation in ${colorScheme} mode`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('before sign-in', async ({ page }) => {
      await page.goto('/');
      await checkScreen('Welcome', getButton(page, 'Register'));
      await getButton(page, 'Register').click();
      await checkScreen('Register', getField(page, 'Full name'));
      await getButton(page, 'Back').click();
      await getButton(page, 'Sign in').click();
      await checkScreen('Sign in', getButton(page, 'Forgot your password?'));
    });

    test('on the document screens and Settings', async ({ page }) => {
      const user = await createUser();
      const bill = await deliverLetter(user);
      const policy = await deliverLetter(user, {
        letter: 'household_policy',
        subject: 'Policy',
      });
      await createApiClient(user).patch('/documents', {
        changes: [{ documentId: policy.documentId, status: 'archived' }],
      });
      await openSignedIn(page, user);

      await checkScreen('Postbox', getRow(page, bill.title));
      await getRow(page, bill.title).click();
      await checkScreen('Document Detail', getButton(page, 'Show full screen'));
      await getButton(page, 'Back').click();
      await openTab(page, 'Archive');
      await checkScreen('Archive', getRow(page, 'Policy'));
      await page.getByRole('searchbox').fill('policy');
      await checkScreen('search results', getHeading(page, '1 result'));
      await openTab(page, 'Settings');
      await checkScreen('Settings', getRow(page, 'Bank Accounts'));
    });

    test('on the invoice screens', async ({ page }) => {
      const user = await createUser({ bankIds: ['aarhorn'] });
      await deliverLetter(user, { senderName: CREDITOR_NAME, source: 'scan' });
      await openSignedIn(page, user);

      await openTab(page, 'Invoices');
      await checkScreen('Invoices', getRow(page, CREDITOR_NAME));
      await getRow(page, CREDITOR_NAME).click();
      await checkScreen('Invoice Detail', getPayButton(page));
      await getPayButton(page).click();
      await checkScreen('confirmation', getButton(page, 'Confirm and pay'));
    });

    test('on the page review of a scan', async ({ page }) => {
      await openSignedIn(page, await createUser());

      await capturePages(page, 1);

      await checkScreen('page review', getButton(page, 'Save'));
    });
  });
}
