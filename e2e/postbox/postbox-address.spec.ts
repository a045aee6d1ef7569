import { openSettingsRow } from '../actions/navigation';
import {
  createApiClient,
  createUser,
  openSignedIn,
  runOperatorCommand,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { sendMail } from '../support/incomingMail';
import { getButton, getRow, getSheet } from '../support/locators';
import { expect, test } from '../support/test';

const SENDER = 'offers@wohnwerk.example';

test('a sender blocked from a document reaches only the trash', async ({
  page,
}) => {
  const user = await createUser();
  await sendMail({
    to: user.postboxEmail,
    from: SENDER,
    subject: 'Spring offer',
    text: 'Sofas',
  });
  await openSignedIn(page, user);

  await getRow(page, 'Spring offer').click();
  await getButton(page, 'More actions').click();
  await getRow(getSheet(page), 'Block sender').click();
  await expect(getSheet(page).getByText(SENDER)).toBeVisible();
  await getButton(getSheet(page), 'Block sender').click();
  await expect(page.getByText('Sender blocked')).toBeVisible();
  await sendMail({
    to: user.postboxEmail,
    from: SENDER,
    subject: 'Summer offer',
    text: 'Beds',
  });

  await getButton(page, 'Back').click();
  await openSettingsRow(page, 'Trash');
  await expect(getRow(page, 'Summer offer')).toBeVisible();
});

test('a retry after a lost response replaces the address once', async ({
  page,
}) => {
  const user = await createUser();
  const fetchAddress = async () =>
    (await createApiClient(user).get('/accounts')).data.items[0].postboxEmail;
  await openSignedIn(page, user);
  await openSettingsRow(page, 'Postbox address');
  await page.route(
    `${API_URL}/account/postbox-address`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Get a new address').click();
  await getButton(page, 'Replace address').click();
  await expect(getSheet(page).getByRole('alert')).toBeVisible();
  const newAddress = await fetchAddress();
  await expect(page.getByText(newAddress).last()).toBeAttached();

  await getButton(page, 'Replace address').click();

  await expect(page.getByText('Your new address is ready')).toBeVisible();
  expect(newAddress).not.toBe(user.postboxEmail);
  expect(await fetchAddress()).toBe(newAddress);
});

test('the banner of a full postbox appears with a refusal and ends with an upgrade', async ({
  page,
}) => {
  const user = await createUser({ plan: 'starter', starterUploadsUsed: 25 });
  const banner = page.getByText('An e-mail could not arrive');
  await openSignedIn(page, user);

  await expect(
    sendMail({ to: user.postboxEmail, subject: 'Premium', text: 'Your bill' }),
  ).rejects.toMatchObject({ responseCode: 452 });
  await expect(banner).toBeVisible();

  await runOperatorCommand(
    'subscriptions',
    'set-plan',
    user.accountId,
    'standard',
  );
  await expect(banner).toBeHidden();
});
