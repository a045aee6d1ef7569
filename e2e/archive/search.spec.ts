import { readFile } from 'node:fs/promises';
import { chooseDocumentMenuItem, searchArchive } from '../actions/documents';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getField, getRow, getSheet } from '../support/locators';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  const user = await createUser();
  await deliverLetter(user, { letter: 'bike_warranty', subject: 'Warranty' });
  await deliverLetter(user, {
    letter: 'dentist',
    subject: 'Dental bill',
    senderName: 'Praxis Müller',
  });
  await openSignedIn(page, user);
});

test('search finds a document by its new title', async ({ page }) => {
  await getRow(page, 'Warranty').click();
  await chooseDocumentMenuItem(page, 'Rename');
  await getField(page, 'Title').fill('Tandem receipt');
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toBeHidden();
  await getButton(page, 'Back').click();

  await searchArchive(page, 'tandem');

  await expect(getRow(page, 'Tandem receipt')).toBeVisible();
});

test('search finds a document by a new comment', async ({ page }) => {
  await getRow(page, 'Warranty').click();
  await getField(page, 'Write a comment').fill(
    'The spare key is in the cellar',
  );
  await getButton(page, 'Send comment').click();
  await expect(getButton(page, 'Send comment')).toHaveAttribute(
    'aria-busy',
    'false',
  );
  await getButton(page, 'Back').click();

  await searchArchive(page, 'cellar');

  await expect(getRow(page, 'Warranty')).toContainText('in the cellar');
});

test('a search that was only typed and read becomes a recent search', async ({
  page,
}) => {
  const recording = page.waitForResponse(
    response =>
      response.url().endsWith('/recent-searches') &&
      response.request().method() === 'POST',
  );
  await searchArchive(page, 'mueller');
  await recording;

  await page.getByRole('searchbox').clear();

  await expect(getButton(page, 'mueller')).toBeVisible();
});

test('a recent search runs again after a restart', async ({ page }) => {
  await searchArchive(page, 'mueller');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('searchbox').clear();
  await expect(getButton(page, 'mueller')).toBeVisible();
  await page.reload();

  await openTab(page, 'Archive');
  await getButton(page, 'mueller').click();

  await expect(getRow(page, 'Dental bill')).toBeVisible();
});

test('the export contains the originals of the result and an index', async ({
  page,
}) => {
  await searchArchive(page, 'muller');
  await getButton(page, 'Export').click();
  await expect(getSheet(page)).toContainText('1 document');

  const download = page.waitForEvent('download');
  await getButton(page, 'Export and share').click();

  // A ZIP archive stores its entry names uncompressed.
  const archive = await readFile(await (await download).path(), 'utf8');
  expect(archive).toContain('Dental bill.pdf');
  expect(archive).toMatch(/index\.csv/i);
  expect(archive).not.toContain('Warranty.pdf');
});
