import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton, getRow } from '../support/locators';
import { expect, test } from '../support/test';

test('the free plan shows "Upgrade in the web app" in place of an activate button', async ({
  page,
}) => {
  await openSignedIn(page, await createUser({ plan: 'free' }));

  await openTab(page, 'Settings');

  await expect(getRow(page, 'Mail redirecting')).toContainText(
    'Upgrade in the web app',
  );
  await expect(getButton(page, 'Activate')).toHaveCount(0);
});
