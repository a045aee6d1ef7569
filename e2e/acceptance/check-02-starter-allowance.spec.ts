import { expect, test } from '@playwright/test';
import { capturePages, listDocuments, saveScan } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';

test('the 25th upload of a starter account is saved and the next one is refused', async ({
  page,
}) => {
  const user = await createUser({ plan: 'starter', starterUploadsUsed: 24 });
  await openSignedIn(page, user);

  await capturePages(page, 2);
  await saveScan(page, 'Phone bill');
  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([{ title: 'Phone bill', source: 'scan', pageCount: 2 }]);

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(
    page.getByText('Starter allowance used — upgrade in the web app'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Scan|Photos|Files),/ }),
  ).toHaveCount(0);
});
