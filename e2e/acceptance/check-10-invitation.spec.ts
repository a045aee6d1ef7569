import {
  BUSINESS_NAME,
  createBusiness,
  createEmailAddress,
  expectActiveAccount,
  NEW_PASSWORD,
  waitForInvitationUrl,
} from '../actions/accounts';
import { fillFields } from '../actions/forms';
import { openSettingsRow } from '../actions/navigation';
import { addMember, createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

test('an invitee sets a password and sees the business postbox without an address step', async ({
  page,
  browser,
}) => {
  const { business } = await createBusiness();
  const admin = await createUser();
  await addMember(business, admin, { role: 'admin' });
  const letter = await deliverLetter(business);
  const email = createEmailAddress('eva');

  await openSignedIn(page, admin, business);
  await openSettingsRow(page, 'Business Account Management');
  await getButton(page, 'Invite by e-mail').click();
  await fillFields(page, { 'E-mail': email });
  await getButton(page, 'Send invitation').click();

  const inviteePage = await browser.newPage();
  await inviteePage.goto(await waitForInvitationUrl(email));
  await inviteePage.getByRole('link', { name: 'Open the Couvert app' }).click();
  await expect(inviteePage.getByText('Role: Member')).toBeVisible();
  await fillFields(inviteePage, {
    'Full name': 'Eva Tschudi',
    'Choose a password': NEW_PASSWORD,
  });
  await getButton(inviteePage, 'Join business account').click();

  await expectActiveAccount(inviteePage, BUSINESS_NAME);
  await expect(inviteePage.getByText(letter.title)).toBeVisible();
  await expect(page.getByText('Eva Tschudi')).toBeVisible();
  await inviteePage.close();
});
