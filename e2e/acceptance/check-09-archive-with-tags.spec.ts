import { expect, test } from '@playwright/test';
import { getButton } from '../actions/accounts';
import { createTag, getRow, searchArchive } from '../actions/documents';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';

test('a document archived with tags is found by its tag and by a word in its text', async ({
  page,
}) => {
  const user = await createUser();
  await deliverLetter(user, { letter: 'tax_return' });
  const { title } = await deliverLetter(user, {
    letter: 'household_policy',
    paragraphs: ['Ihr Kontrabass ist mitversichert.'],
  });
  await openSignedIn(page, user);

  await getRow(page, title).click();
  await getButton(page, 'Archive').click();
  await createTag(page, 'Tax 2025');
  await createTag(page, 'Insurance');
  await getButton(page, 'Archive with 2 tags').click();
  await expect(page.getByRole('alert')).toContainText('Archived');
  await expect(getRow(page, title)).toBeHidden();

  await page.getByRole('tab', { name: 'Archive' }).click();
  await getButton(page, 'Filter').click();
  await page.getByRole('checkbox', { name: 'Tax 2025' }).click();
  await getButton(page, 'Show results').click();
  await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();
  await expect(getRow(page, title)).toContainText('Insurance');

  await getButton(page, 'Remove filter Tax 2025').click();
  await searchArchive(page, 'kontrabass');
  await expect(getRow(page, title)).toContainText(
    'Ihr Kontrabass ist mitversichert',
  );
  await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();
});
