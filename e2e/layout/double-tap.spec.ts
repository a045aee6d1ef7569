import { doubleTap } from '../actions/gestures';
import { capturePages } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';
import { hasVerticalOverlap } from '../support/geometry';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { expect, test } from '../support/test';

// Without motion, the next control is at its final position at once.
test.use({
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
});

test('a double tap on Delete stops at the confirmation', async ({ page }) => {
  const user = await createUser();
  await deliverLetter(user, { letter: 'tax_return', subject: 'Tax return' });
  await openSignedIn(page, user);
  await getRow(page, 'Tax return').click();
  const deleteButton = page.getByLabel('Delete', { exact: true });

  await doubleTap(deleteButton, 'Move to trash');

  const confirmButton = getButton(page, 'Move to trash');
  await expect(confirmButton).toBeEnabled();
  expect(await hasVerticalOverlap(deleteButton, confirmButton)).toBe(true);
});

test('a double tap deletes one scanned page', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await capturePages(page, 2);

  // The delay lets the second page move into the position of the first.
  await getButton(page, 'Delete page 1').dblclick({ delay: 200 });

  await expect(page.getByLabel(/^Delete page/)).toHaveCount(1);
});
