import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getRow, getTab } from '../support/locators';
import { expect, test } from '../support/test';

test('reading a document on another phone clears its unread dot', async ({
  page,
  browser,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await expect(page.getByText('Your postbox is ready')).toBeVisible();
  const { title } = await deliverLetter(user, { letter: 'pension' });
  await expect(getRow(page, title)).toHaveAccessibleName(/^Unread/);
  const otherPhone = await browser.newPage();
  await openSignedIn(otherPhone, user);

  await getRow(otherPhone, title).click();

  await expect(getRow(page, title)).not.toHaveAccessibleName(/^Unread/);
  await expect(getTab(page, 'Postbox')).not.toHaveAccessibleName(/unread/);
  await otherPhone.close();
});
