import { createTag, searchArchive } from '../actions/documents';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRow,
} from '../support/locators';
import { expect, test } from '../support/test';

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

  await openTab(page, 'Archive');
  await getButton(page, 'Filter').click();
  await getCheckbox(page, 'Tax 2025').click();
  await getButton(page, 'Show results').click();
  await expect(getHeading(page, '1 result')).toBeVisible();
  await expect(getRow(page, title)).toContainText('Insurance');

  await getButton(page, 'Remove filter Tax 2025').click();
  await searchArchive(page, 'kontrabass');
  await expect(getRow(page, title)).toContainText(
    'Ihr Kontrabass ist mitversichert',
  );
  await expect(getHeading(page, '1 result')).toBeVisible();
});
