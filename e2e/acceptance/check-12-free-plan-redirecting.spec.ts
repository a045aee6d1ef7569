import { expect, test } from '@playwright/test';
import { openTab } from '../actions/accounts';
import { createUser, openSignedIn } from '../support/accounts';

test('the free plan shows "Upgrade in the web app" in place of an activate button', async ({
  page,
}) => {
  await openSignedIn(page, await createUser({ plan: 'free' }));

  await openTab(page, 'Settings');

  await expect(
    page.getByRole('button', { name: 'Mail redirecting' }),
  ).toContainText('Upgrade in the web app');
  await expect(page.getByRole('button', { name: 'Activate' })).toHaveCount(0);
});
