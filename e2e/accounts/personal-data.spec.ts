import {
  createBusiness,
  createEmployee,
  expectActiveAccount,
} from '../actions/accounts';
import { fillFields } from '../actions/forms';
import { openSettingsRow, openTab } from '../actions/navigation';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { getButton } from '../support/locators';
import { waitForLetterCode } from '../support/outgoingMail';
import { expect, test } from '../support/test';

const NEW_ADDRESS = {
  'Private address in Switzerland': 'Via Maistra 4',
  Postcode: '7000',
  Town: 'Chur',
};

test('a changed address is verified by the code of a new letter', async ({
  page,
}) => {
  const user = await createUser({ name: 'Flurin Derungs' });
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Private address');
  await getButton(page, 'Change').click();
  await fillFields(page, NEW_ADDRESS);
  await getButton(page, 'Save').click();
  await fillFields(page, {
    '6-digit code': await waitForLetterCode(user.name),
  });

  await expect(page.getByText('Your address is verified')).toBeVisible();
});

test('an employee adds a private account, which needs verification', async ({
  page,
}) => {
  const { business } = await createBusiness();
  await openSignedIn(page, await createEmployee(business), business);

  await openSettingsRow(page, 'Add a private account');
  await fillFields(page, { 'Date of birth': '02.11.1995', ...NEW_ADDRESS });
  await getButton(page, 'Create account').click();

  await expectActiveAccount(page, 'Private');
  await expect(page.getByText('Verify your address')).toBeVisible();
});

test('a deletion request shows in the postbox until it is cancelled', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Delete my data');
  await getButton(page, 'Request deletion').click();
  await fillFields(page, { 'Confirm with your password': user.password });
  await getButton(page, 'Confirm deletion').click();
  await openTab(page, 'Postbox');
  await getButton(page, 'Cancel deletion').click();

  await expect(page.getByText('will be deleted')).toHaveCount(0);
});

test('a notification switch is saved on the server', async ({ page }) => {
  const user = await createUser();
  const getNotifications = async () =>
    (await createApiClient(user).get('/me')).data.notifications;
  await openSignedIn(page, user);

  await openSettingsRow(page, 'Notifications');
  await page.getByRole('switch', { name: 'Invoice due soon' }).click();

  await expect
    .poll(getNotifications)
    .toMatchObject({ invoiceDue: false, paymentFailed: true });
});
