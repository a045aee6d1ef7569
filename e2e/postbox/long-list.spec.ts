import { deliverNotes, scrollToRow } from '../actions/longLists';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter, sendMail } from '../support/incomingMail';
import { getButton, getHeading, getRow } from '../support/locators';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('new mail appears in view above older date groups', async ({ page }) => {
  const user = await createUser();
  for (const daysAgo of [120, 80, 40, 2, 1]) {
    await deliverLetter(user, { letter: 'pension', daysAgo });
  }
  await openSignedIn(page, user);
  await expect(getHeading(page, 'Yesterday')).toBeVisible();

  await sendMail({
    to: user.postboxEmail,
    subject: 'Holiday flat',
    text: 'Booked.',
  });

  await expect(getRow(page, 'Holiday flat')).toBeInViewport({ ratio: 1 });
});

test('scrolling loads the documents beyond the first page', async ({
  page,
}) => {
  const user = await createUser();
  await deliverNotes(user, 35);
  await openSignedIn(page, user);

  await scrollToRow(page, 'note-000');

  await expect(getRow(page, 'note-000')).toBeVisible();
});

test('a document is archived from the end of a scrolled postbox', async ({
  page,
}) => {
  const user = await createUser();
  await deliverNotes(user, 20);
  await openSignedIn(page, user);
  await scrollToRow(page, 'note-000');

  await getRow(page, 'note-000').click();
  await getButton(page, 'Archive').click();
  await getButton(page, 'Archive without tags').click();

  await expect(page.getByRole('alert')).toContainText('Archived');
  await scrollToRow(page, 'note-001');
  await expect(getRow(page, 'note-000')).toBeHidden();
});
