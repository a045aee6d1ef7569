import { createUser, openSignedIn } from '../support/accounts';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

test('the empty postbox of a new user shows and copies the personal address', async ({
  page,
}) => {
  const user = await createUser({ isAddressVerified: false });

  await openSignedIn(page, user);

  await expect(
    page.getByText(
      'No mail yet — scan, upload or forward e-mails to your postbox address',
    ),
  ).toBeVisible();
  await expect(page.getByText(user.postboxEmail)).toBeVisible();
  await getButton(page, 'Copy address').click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    user.postboxEmail,
  );
});
