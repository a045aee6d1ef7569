import {
  createEmailAddress,
  inviteMember,
  NEW_PASSWORD,
} from '../actions/accounts';
import { setDeviceSwitch } from '../actions/device';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { waitForMailCode } from '../support/outgoingMail';
import { test } from './accountsFixtures';

test('welcome and registration', async ({
  page,
  t,
  person,
  pressButton,
  fillField,
  captureState,
}) => {
  await page.goto('/');
  await captureState('welcome', t('auth.welcome.body'));
  await pressButton('auth.register.title');
  await captureState('register-empty', t('auth.register.nextStep'));

  await fillField('accounts.fields.name', person.name);
  await fillField('accounts.fields.birthDate', '14.03.1988');
  await fillField('accounts.fields.privateAddress', 'Lindmattweg 12');
  await fillField('accounts.fields.postcode', '804');
  await fillField('accounts.fields.town', 'Zürich');
  await fillField('accounts.fields.email', person.email);
  await fillField('accounts.fields.password', NEW_PASSWORD);
  await pressButton('auth.register.submit');
  await captureState('register-invalid', t('errors.fields.invalid_postcode'));

  await fillField('accounts.fields.postcode', '8045');
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await pressButton('auth.register.submit');
  await captureState('register-offline', t('errors.codes.offline'));
});

test('sign-in and the Account Picker', async ({
  page,
  t,
  person,
  businessName,
  pressButton,
  fillField,
  captureState,
}) => {
  const user = await createUser({ ...person, plan: 'starter' });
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
  await pressButton('auth.signIn.submit');
  await fillField('accounts.fields.email', user.email);
  await fillField('accounts.fields.password', NEW_PASSWORD);
  await captureState('sign-in', t('auth.signIn.title'));
  await pressButton('auth.signIn.submit');
  await captureState('sign-in-refused', t('errors.codes.invalid_credentials'));

  await fillField('accounts.fields.password', user.password);
  await pressButton('auth.signIn.submit');
  const code = await waitForMailCode(user.email);
  await fillField('auth.code.label', '4827');
  await captureState('code', t('auth.code.title'));
  await fillField('auth.code.label', code === '000000' ? '111111' : '000000');
  await captureState('code-wrong', t('errors.fields.wrong_code'));

  await fillField('auth.code.label', code);
  await captureState('picker', person.name);
  await page.getByRole('button', { name: businessName }).click();
  await page
    .getByRole('button', { name: t('accounts.switcher.title') })
    .click();
  await captureState('switcher', t('accounts.switcher.title'));
});

test('password reset', async ({
  page,
  t,
  person,
  pressButton,
  fillField,
  captureState,
}) => {
  await page.goto('/');
  await pressButton('auth.signIn.submit');
  await pressButton('auth.signIn.resetPassword');
  await fillField('accounts.fields.email', person.email);
  await captureState('password-reset', t('auth.passwordReset.title'));
  await pressButton('auth.passwordReset.submit');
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
  await page.goto(existingLogin.linkPath);
  await captureState('invitation-signed-in', t('auth.invitation.submit'));
  await page.goto(newLogin.linkPath);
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
  pressButton,
  fillField,
  captureState,
  captureRequestStates,
}) => {
  await page.goto('/');
  await pressButton('auth.signIn.submit');
  await pressButton('auth.invitationLink.title');
  await captureState('invitation-link', t('auth.invitationLink.subtitle'));
  await fillField('auth.invitationLink.label', 'couvert://invitation/unknown');
  await pressButton('common.continue');
  await captureState(
    'invitation-not-found',
    t('errors.codes.invitation_not_found'),
  );

  for (const state of ['expired', 'used'] as const) {
    const code = `invitation_${state}` as const;
    await page.route(`${API_URL}/invitations/preview`, route =>
      route.fulfill({ status: 409, json: { code } }),
    );
    await page.goto('/invitation/token');
    await captureState(`invitation-${state}`, t(`errors.codes.${code}`));
  }
  await captureRequestStates('invitation', '/invitations/preview', () =>
    page.goto('/invitation/token'),
  );
});
