import { deliverNotes } from '../actions/longLists';
import { openTab } from '../actions/navigation';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { expect, test } from '../support/test';

/** Above React's maximum update depth of 50. */
const ROW_COUNT = 60;

// Every row is mounted at once, as rows are in quick succession during a fast scroll.
test.use({ viewport: { width: 390, height: 6000 } });

test('the stored thumbnails of a long Archive appear without a React error', async ({
  page,
}) => {
  const user = await createUser();
  const notes = await deliverNotes(user, ROW_COUNT);
  await createApiClient(user).patch('/documents', {
    changes: notes.map(({ id }) => ({ documentId: id, status: 'archived' })),
  });
  const thumbnails = page.locator('img[src^="blob:"]');
  await openSignedIn(page, user);
  await openTab(page, 'Archive');
  await expect(thumbnails).toHaveCount(ROW_COUNT);
  await page.waitForFunction(
    ids => ids.every(id => localStorage.getItem('queryCache')?.includes(id)),
    notes.map(({ id }) => id),
  );

  await page.reload();
  await openTab(page, 'Archive');

  await expect(thumbnails).toHaveCount(ROW_COUNT);
});
