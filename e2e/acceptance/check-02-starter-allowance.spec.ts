import { capturePages, listDocuments, saveScan } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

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

  await getButton(page, 'Add').click();
  await expect(
    page.getByText('Starter allowance used — upgrade in the web app'),
  ).toBeVisible();
  await expect(getButton(page, /^(Scan|Photos|Files),/)).toHaveCount(0);
});
