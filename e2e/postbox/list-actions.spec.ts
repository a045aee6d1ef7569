import { createTag, swipeRow } from '../actions/documents';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRow,
  getSheet,
  getTab,
} from '../support/locators';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  const user = await createUser();
  await deliverLetter(user, { letter: 'tax_return', subject: 'Tax return' });
  await deliverLetter(user, {
    letter: 'household_policy',
    subject: 'Household policy',
  });
  await openSignedIn(page, user);
});

test('a swipe to the right archives a document, and Undo restores it', async ({
  page,
}) => {
  await swipeRow(page, 'Household policy', 'right');
  await expect(getRow(page, 'Household policy')).toBeHidden();
  await expect(getRow(page, 'Tax return')).toBeVisible();

  const undoResponse = page.waitForResponse(
    response => response.request().postData()?.includes('"new"') ?? false,
  );
  await getButton(page, 'Undo').click();
  await undoResponse;
  await page.reload();

  await expect(getRow(page, 'Household policy')).toBeVisible();
});

test('a swipe to the left marks a document as processed', async ({ page }) => {
  await swipeRow(page, 'Tax return', 'left');

  await expect(page.getByRole('alert')).toContainText('Marked as processed');
  await expect(getRow(page, 'Tax return')).toContainText('Processed');
});

test('several selected documents are archived with one tag', async ({
  page,
}) => {
  await getButton(page, 'Select').click();
  await getCheckbox(page, 'Tax return').click();
  await getCheckbox(page, 'Household policy').click();
  await getButton(page, 'Archive').click();
  await createTag(page, 'Home');
  await getButton(page, 'Archive with 1 tag').click();

  await expect(page.getByText('Your postbox is ready')).toBeVisible();
  await openTab(page, 'Archive');
  await expect(getButton(page, 'Home, 2')).toBeVisible();
});

test('archiving with a tag is repeated after a lost response', async ({
  page,
}) => {
  await getRow(page, 'Tax return').click();
  await getButton(page, 'Archive').click();
  await createTag(page, 'Home');
  await page.route(
    `${API_URL}/documents`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const refresh = page.waitForResponse(`${API_URL}/documents/unread-count`);
  await getButton(page, 'Archive with 1 tag').click();
  await expect(getSheet(page)).toContainText("You're offline");
  await refresh;

  await getButton(page, 'Archive with 1 tag').click();

  await expect(page.getByRole('alert')).toContainText('Archived');
});

test('opening a document lowers the unread count', async ({ page }) => {
  await expect(getTab(page, '2 unread')).toBeVisible();

  await getRow(page, 'Tax return').click();
  await expect(getHeading(page, 'Tax return')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getTab(page, '1 unread')).toBeVisible();
});

test('a deleted document is restored from the trash', async ({ page }) => {
  await getRow(page, 'Tax return').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Move to trash').click();
  await expect(page.getByRole('alert')).toContainText('Moved to the trash');

  await openTab(page, 'Archive');
  await getButton(page, 'Trash').click();
  await expect(getRow(page, 'Tax return')).toContainText('30 days left');
  await getButton(page, 'Restore Tax return').click();
  await expect(page.getByRole('alert')).toContainText(
    'Restored to the postbox',
  );

  await page.reload();
  await expect(getRow(page, 'Tax return')).toBeVisible();
});
