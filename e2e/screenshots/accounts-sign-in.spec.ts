import {
  createEmailAddress,
  inviteMember,
  NEW_PASSWORD,
} from '../actions/accounts';
import { sendAppLink, setDeviceSwitch } from '../actions/device';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fulfillAsApi } from '../support/apiResponses';
import { getButton, getField, getHeading, getRow } from '../support/locators';
import { waitForMailCode } from '../support/outgoingMail';
import { test } from './accountsFixtures';

test('welcome and registration', async ({ page, t, person, captureState }) => {
  await page.goto('/');
  await captureState('welcome', t('auth.welcome.body'));
  await getButton(page, t('auth.register.title')).click();
  await captureState('register-empty', t('auth.register.nextStep'));

  await getField(page, t('accounts.fields.name')).fill(person.name);
  await getField(page, t('accounts.fields.birthDate')).fill('14.03.1988');
  await getField(page, t('accounts.fields.privateAddress')).fill(
    'Lindmattweg 12',
  );
  await getField(page, t('accounts.fields.postalCode')).fill('804');
  await getField(page, t('accounts.fields.town')).fill('Zürich');
  await getField(page, t('accounts.fields.email')).fill(person.email);
  await getField(page, t('accounts.fields.password')).fill(NEW_PASSWORD);
  await getButton(page, t('auth.register.submit')).click();
  await captureState('register-invalid', t('errors.fields.invalid_postcode'));

  await getField(page, t('accounts.fields.postalCode')).fill('8045');
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('auth.register.submit')).click();
  await captureState('register-offline', t('errors.codes.offline'));
});

test('sign-in and the Account Picker', async ({
  page,
  t,
  locale,
  person,
  businessName,
  captureState,
}) => {
  const user = await createUser({ ...person, plan: 'starter' });
  await createApiClient(user).patch('/me', { language: locale!.slice(0, 2) });
  const owner = await createUser();
  await addMember(
    await createBusinessAccount(owner, { name: businessName }),
    user,
    { role: 'admin' },
  );
  await addMember(
    await createBusinessAccount(owner, { name: 'Velowerk Rietwyl AG' }),
    user,
    { role: 'member' },
  );

  await page.goto('/');
  await getButton(page, t('auth.signIn.submit')).click();
  await getField(page, t('accounts.fields.email')).fill(user.email);
  await getField(page, t('accounts.fields.password')).fill(NEW_PASSWORD);
  await captureState('sign-in', t('auth.signIn.title'));
  await getButton(page, t('auth.signIn.submit')).click();
  await captureState('sign-in-refused', t('errors.codes.invalid_credentials'));

  await getField(page, t('accounts.fields.password')).fill(user.password);
  await getButton(page, t('auth.signIn.submit')).click();
  const code = await waitForMailCode(user.email);
  await getField(page, t('auth.code.label')).fill('4827');
  await captureState('code', t('auth.code.title'));
  await getField(page, t('auth.code.label')).fill(
    code === '000000' ? '111111' : '000000',
  );
  await captureState('code-wrong', t('errors.fields.wrong_code'));

  await getField(page, t('auth.code.label')).fill(code);
  await captureState('picker', person.name);
  await getRow(page, businessName).click();
  await getRow(page, t('accounts.switcher.title')).click();
  await captureState('switcher', t('accounts.switcher.title'));
});

test('password reset', async ({ page, t, person, captureState }) => {
  await page.goto('/');
  await getButton(page, t('auth.signIn.submit')).click();
  await getButton(page, t('auth.signIn.resetPassword')).click();
  await getField(page, t('accounts.fields.email')).fill(person.email);
  await captureState('password-reset', t('auth.passwordReset.title'));
  await getButton(page, t('auth.passwordReset.submit')).click();
  await captureState('new-password', t('auth.newPassword.sentTo'));
});

test('Account Picker states', async ({
  page,
  t,
  person,
  captureState,
  captureRequestStates,
}) => {
  const user = await createUser({ ...person, hasPrivateAccount: false });
  await captureRequestStates('picker', '/accounts', () =>
    openSignedIn(page, user),
  );

  await page.unrouteAll();
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await page.reload();
  await captureState('picker-offline', t('ui.errorBodies.offline'));
  await setDeviceSwitch(page, 'connectivity', 'online');
  await captureState('picker-empty', t('accounts.picker.empty'));
  await page.getByText(t('settings.data.deleteLogin')).click();
  await captureState('delete-login', t('accounts.deletion.title.login'));
});

test('usable invitations', async ({
  page,
  t,
  person,
  businessName,
  captureState,
}) => {
  const owner = await createUser();
  const business = await createBusinessAccount(owner, { name: businessName });
  const user = await createUser(person);
  const newLogin = await inviteMember(
    owner,
    business,
    createEmailAddress('nadia'),
  );
  const existingLogin = await inviteMember(owner, business, user.email);

  await page.goto(newLogin.linkPath);
  await captureState('invitation', t('auth.invitation.subtitle'));
  await page.goto(existingLogin.linkPath);
  await captureState('invitation-has-login', t('auth.invitation.signIn'));

  await openSignedIn(page, user);
  // The navigator is mounted again once the accounts have loaded.
  await getHeading(page, t('common.tabs.postbox')).first().waitFor();
  await sendAppLink(page, existingLogin.linkPath);
  await captureState('invitation-signed-in', t('auth.invitation.submit'));
  await sendAppLink(page, newLogin.linkPath);
  await captureState('invitation-other-user', t('accounts.signOut.action'));

  await createApiClient(owner, business).delete(
    `/members/${newLogin.memberId}`,
  );
  await page.goto(newLogin.linkPath);
  await captureState(
    'invitation-revoked',
    t('errors.codes.invitation_revoked'),
  );
});

test('unusable invitations', async ({
  page,
  t,
  captureState,
  captureRequestStates,
}) => {
  await page.goto('/');
  await getButton(page, t('auth.signIn.submit')).click();
  await getButton(page, t('auth.invitationLink.title')).click();
  await captureState('invitation-link', t('auth.invitationLink.subtitle'));
  await getField(page, t('auth.invitationLink.label')).fill(
    'couvert://invitation/unknown',
  );
  await getButton(page, t('common.continue')).click();
  await captureState(
    'invitation-not-found',
    t('errors.codes.invitation_not_found'),
  );

  for (const state of ['expired', 'used'] as const) {
    const code = `invitation_${state}` as const;
    await page.route(`${API_URL}/invitations/preview`, route =>
      fulfillAsApi(route, { status: 409, json: { code } }),
    );
    await page.goto('/invitation/token');
    await captureState(`invitation-${state}`, t(`errors.codes.${code}`));
  }
  await captureRequestStates('invitation', '/invitations/preview', () =>
    page.goto('/invitation/token'),
  );
});
