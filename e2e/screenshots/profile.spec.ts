import { createEmailAddress } from '../actions/accounts';
import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
  runOperatorCommand,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fulfillAsApi } from '../support/apiResponses';
import { getButton, getField, getRadio, getRow } from '../support/locators';
import { waitForMail } from '../support/outgoingMail';
import { test } from './accountsFixtures';
import { ROUTE_HANDLERS } from './commonFixtures';

const SESSIONS = [
  { kind: 'app', deviceName: 'iPhone', browserName: null },
  { kind: 'web', deviceName: 'Windows', browserName: 'Firefox' },
  { kind: 'app', deviceName: 'Samsung SM-S911B', browserName: null },
  { kind: 'app', deviceName: null, browserName: null },
].map((session, index) => ({
  ...session,
  id: `session-${index}`,
  lastUsedAt: `2027-01-0${9 - index}T09:00:00Z`,
  isCurrent: index === 0,
}));

test('name and e-mail address', async ({ page, t, person, captureState }) => {
  const user = await createUser({ ...person, plan: 'standard' });
  await createApiClient(user).post('/account/redirecting');
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.settings'));
  await captureState('settings-profile', t('security.title'));

  await getRow(page, t('profile.name.title')).click();
  await captureState('change-name', t('profile.name.verification.title'));
  await getButton(page, t('common.back')).click();
  await getRow(page, t('profile.email.title')).click();
  await getField(page, t('profile.email.new')).fill(createEmailAddress('lena'));
  await getField(page, t('settings.password.current')).fill('wrong');
  await getButton(page, t('profile.email.sendCode')).click();
  await captureState('change-email', t('errors.fields.wrong_password'));
  await getField(page, t('settings.password.current')).fill(user.password);
  await getButton(page, t('profile.email.sendCode')).click();
  await captureState('confirm-email', t('profile.email.confirm'));
});

test('Security', async ({ page, t, captureState, captureRequestState }) => {
  const sessionsUrl = `${API_URL}/me/sessions`;
  await openSignedIn(page, await createUser());
  await openTab(page, t('common.tabs.settings'));
  await page.route(sessionsUrl, ROUTE_HANDLERS.failed);
  await getRow(page, t('security.title')).click();
  await captureState('security-failed', t('common.tryAgain'));

  await page.route(sessionsUrl, route =>
    fulfillAsApi(route, { json: { items: SESSIONS } }),
  );
  await getButton(page, t('common.tryAgain')).click();
  await captureState('security', t('security.devices.advice'));
  await getButton(page, t('security.devices.others.action')).click();
  await captureState('sign-out-others', t('security.devices.others.body'));
  await getButton(page, t('common.cancel')).click();
  await getRow(page, t('settings.password.title')).click();
  await captureState('change-password', t('settings.password.otherDevices'));
  await getButton(page, t('common.back')).click();
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await captureState('security-offline', t('common.offline'));

  await setDeviceSwitch(page, 'connectivity', 'online');
  await page.route(sessionsUrl, ROUTE_HANDLERS.loading);
  await openSignedIn(page, await createUser());
  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('security.title')).click();
  await captureRequestState('accounts-security', 'loading');
});

test('correcting, handing over and leaving a business', async ({
  page,
  t,
  person,
  businessName,
  captureState,
}) => {
  const owner = await createUser({ name: 'Reto Zumbühl' });
  const business = await createBusinessAccount(owner, { name: businessName });
  const api = createApiClient(owner, business);
  const { membershipId } = await addMember(business, await createUser(person));
  await openSignedIn(page, owner, business);
  await openTab(page, t('common.tabs.settings'));
  await captureState('settings-owner', t('accountActions.handover.title'));
  await getRow(page, t('accountActions.edit.title')).click();
  await captureState('edit-business', t('profile.postboxAddressStays'));
  await getButton(page, t('common.back')).click();

  await getRow(page, t('accountActions.handover.title')).click();
  await captureState('handover-empty', t('accountActions.handover.empty.body'));
  await api.patch(`/members/${membershipId}`, { role: 'admin' });
  await getRadio(page, person.name).click();
  await captureState('handover', t('accountActions.handover.newOwner'));
  await api.post('/account/deletion', { password: owner.password });
  await captureState('handover-deletion', t('errors.codes.deletion_pending'));
  await api.delete('/account/deletion');
  await api.post('/account/handover', {
    memberId: membershipId,
    password: owner.password,
  });
  await captureState(
    'handover-not-permitted',
    t('accountActions.handover.notPermitted.body'),
  );

  await getButton(page, t('common.back')).click();
  await getRow(page, t('accountActions.leave.action')).click();
  await captureState('leave', t('accountActions.leave.invitationsEnd'));
});

test('a recovery', async ({ page, t, locale, captureState, captureScreen }) => {
  const user = await createUser();
  await runOperatorCommand('operator', 'recover-login', user.email, '--by=e2e');
  await openSignedIn(page, user);
  await captureState('recovery-banner', t('security.recovery.title'));

  const query = `?language=${locale!.slice(0, 2)}`;
  await page.goto(`${API_URL}/web/recovery${query}`);
  await captureScreen('web-phone-recovery');
  const { pathname } = new URL((await waitForMail(user.email)).url!);
  await page.goto(API_URL + pathname + query);
  await captureScreen('web-phone-recovery-stop');
});
