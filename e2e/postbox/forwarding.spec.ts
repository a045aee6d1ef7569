import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getField,
  getRadio,
  getRow,
  getSheet,
} from '../support/locators';
import { waitForMail } from '../support/outgoingMail';
import { expect, test } from '../support/test';

const POLICY = { letter: 'household_policy', subject: 'Household policy' };

test('forwarding by e-mail sends the original with the message', async ({
  page,
}) => {
  const user = await createUser();
  const recipient = `trustee-${user.userId}@mail.example`;
  await deliverLetter(user, POLICY);
  await openSignedIn(page, user);

  await getRow(page, POLICY.subject).click();
  await getButton(page, 'Forward').click();
  await getField(page, 'E-mail').fill(recipient);
  await getField(page, 'Message (optional)').fill('For my tax return');
  await getButton(getSheet(page), 'Forward').click();

  await expect(page.getByText(`Forwarded to ${recipient}`)).toBeVisible();
  expect(await waitForMail(recipient)).toMatchObject({
    text: expect.stringContaining('For my tax return'),
    attachmentNames: ['Household policy.pdf'],
  });
});

test('a retry after a lost response forwards once', async ({ page }) => {
  const user = await createUser();
  const { documentId } = await deliverLetter(user, POLICY);
  await openSignedIn(page, user);
  await page.route(
    `${API_URL}/documents/${documentId}/forward-by-email`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getRow(page, POLICY.subject).click();
  await getButton(page, 'Forward').click();
  await getField(page, 'E-mail').fill('trustee@mail.example');
  await getButton(getSheet(page), 'Forward').click();
  await expect(getSheet(page).getByRole('alert')).toBeVisible();

  await getButton(getSheet(page), 'Forward').click();

  await expect(page.getByText('Sending to trustee@mail.example')).toBeVisible();
  const { data } = await createApiClient(user).get(`/documents/${documentId}`);
  expect(data.history).toMatchObject([
    { kind: 'received' },
    { kind: 'forwarded' },
  ]);
});

test('forwarding to a member assigns the document to them as unread', async ({
  page,
}) => {
  const owner = await createUser();
  const member = await createUser({ name: 'Nadia Caflisch' });
  const business = await createBusinessAccount(owner);
  await addMember(business, member);
  await deliverLetter(business, POLICY);
  await openSignedIn(page, owner, business);

  await getRow(page, POLICY.subject).click();
  await getButton(page, 'Forward').click();
  await getRadio(page, 'Nadia Caflisch').click();
  await getButton(page, 'Forward to Nadia').click();
  await expect(page.getByRole('alert')).toContainText('Sent to Nadia Caflisch');

  await openSignedIn(page, member, business);
  await expect(getRow(page, POLICY.subject)).toHaveAccessibleName(
    /^Unread.*For Nadia Caflisch/,
  );
});
