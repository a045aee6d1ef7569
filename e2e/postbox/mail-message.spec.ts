import { listDocuments } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { deliverLetter, sendMail } from '../support/incomingMail';
import { getButton, getRow, getSheet } from '../support/locators';
import { waitForMail } from '../support/outgoingMail';
import { expect, test } from '../support/test';

test('a forwarding confirmation opens from its HTML link after the host is named', async ({
  page,
}) => {
  const user = await createUser();
  const url = `${API_URL}/web/open`;
  await sendMail({
    to: user.postboxEmail,
    subject: 'Confirm your forwarding address',
    html: `<p>Please <a href="${url}">confirm the request</a>.</p>`,
  });
  await openSignedIn(page, user);

  await getRow(page, 'Confirm your forwarding address').click();
  await page.getByRole('link', { name: 'confirm the request' }).click();
  await expect(getSheet(page)).toContainText(new URL(url).hostname);
  const browserPage = page.waitForEvent('popup');
  await getButton(getSheet(page), 'Open in browser').click();

  await expect(await browserPage).toHaveURL(url);
});

test('a signed e-mail has a verified From address', async ({ page }) => {
  const user = await createUser();
  const { title } = await deliverLetter(user, { isSigned: true });
  await openSignedIn(page, user);

  await getRow(page, title).click();

  await expect(page.getByText('Verified', { exact: true })).toBeVisible();
});

test('a notification that a forwarding rule returns is accepted and creates nothing', async () => {
  const user = await createUser();
  await sendMail({ to: user.postboxEmail, subject: 'Policy' });
  const { subject, text } = await waitForMail(user.email);

  await sendMail({ to: user.postboxEmail, subject: `Fwd: ${subject}`, text });

  expect(await listDocuments(user)).toMatchObject([{ title: 'Policy' }]);
});
