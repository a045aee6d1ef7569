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
import { expireConsent } from '../support/bank';
import { getButton, getField, getRow } from '../support/locators';
import { test } from './accountsFixtures';

test('settings of a private account', async ({
  page,
  t,
  person,
  usesExtremeData,
  captureState,
}) => {
  const user = await createUser({
    ...person,
    plan: 'starter',
    starterUploadsUsed: 18,
    balanceChf: usesExtremeData ? '999999.99' : '50.00',
    bankIds: ['aarhorn'],
  });
  await expireConsent(user, 'aarhorn');
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.settings'));
  await captureState('settings', user.name);
  await captureState('settings-manage', t('settings.manage.trash'));
  await captureState('settings-end', t('accounts.signOut.action'));

  await getRow(page, t('settings.language.title')).click();
  await captureState('language', t('settings.language.subtitle'));
  await getButton(page, t('common.close')).click();
  await getRow(page, t('settings.notifications.title')).click();
  await captureState(
    'notifications',
    t('settings.notifications.kinds.newMail.subtitle'),
  );
  await getButton(page, t('common.back')).click();
  await getRow(page, t('settings.data.privateAddress')).click();
  await captureState(
    'address-verified',
    t('accounts.verification.verifiedTitle'),
  );
  await getButton(page, t('common.back')).click();

  await getRow(page, t('settings.data.deleteAccount.private')).click();
  await captureState('delete-data', t('accounts.deletion.title.private'));
  await getButton(page, t('accounts.deletion.submit')).click();
  await getField(page, t('accounts.deletion.password')).fill(user.password);
  await captureState('delete-data-password', t('accounts.deletion.confirm'));
  await getButton(page, t('accounts.deletion.confirm')).click();
  await captureState('deletion-banner', t('accounts.deletion.cancel'));
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await captureState('settings-offline', t('common.offline'));
});

test('mail redirecting', async ({
  page,
  t,
  person,
  businessName,
  captureState,
}) => {
  const owner = await createUser(person);
  const business = await createBusinessAccount(owner, {
    name: businessName,
    plan: 'standard',
  });
  await openSignedIn(page, owner, business);
  await openTab(page, t('common.tabs.settings'));
  await captureState(
    'settings-business',
    t('settings.redirecting.description.off'),
  );

  await getButton(page, t('settings.redirecting.activate')).click();
  await captureState(
    'redirecting-request',
    t('settings.redirecting.request.title'),
  );
  await getButton(page, t('settings.redirecting.request.confirm')).click();
  await captureState(
    'redirecting-requested',
    t('settings.redirecting.description.requested'),
  );
  await runOperatorCommand(
    'accounts',
    'activate-redirecting',
    business.accountId,
  );
  await captureState(
    'redirecting-active',
    t('settings.redirecting.description.active'),
  );
  await getRow(page, t('settings.redirecting.title')).click();
  await captureState('redirecting-stop', t('settings.redirecting.stop.title'));
});

test('address verification', async ({ page, t, person, captureState }) => {
  await openSignedIn(
    page,
    await createUser({ ...person, isAddressVerified: false }),
  );
  await captureState(
    'verification-banner',
    t('accounts.verification.bannerMessage'),
  );
  await openTab(page, t('common.tabs.settings'));
  await captureState('settings-free', t('common.upgradeInWebApp'));

  await getRow(page, t('accounts.switcher.title')).click();
  await getButton(page, t('business.create.action')).click();
  await captureState(
    'create-business-unverified',
    t('business.create.needsVerification'),
  );
  await getButton(page, t('accounts.verification.enterCode')).click();
  await captureState('verification', t('accounts.verification.instruction'));
  await getButton(page, t('accounts.verification.newLetter.action')).click();
  await captureState('new-letter', t('accounts.verification.newLetter.body'));
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('accounts.changeAddress.action')).click();
  await captureState('change-address', t('accounts.changeAddress.consequence'));
});

test('a used-up Starter plan, and the deletion of a business member', async ({
  page,
  t,
  person,
  businessName,
  captureState,
}) => {
  const user = await createUser({
    ...person,
    plan: 'starter',
    starterUploadsUsed: 25,
  });
  await addMember(
    await createBusinessAccount(await createUser(), { name: businessName }),
    user,
  );
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.settings'));
  await captureState('settings-starter-used', t('settings.plan.storage'));

  await getRow(page, t('settings.data.deleteAccount.private')).click();
  await captureState('delete-data-member', t('accounts.deletion.login.option'));
});

test('an address change while redirecting, and the letter limit', async ({
  page,
  t,
  person,
  captureState,
}) => {
  const user = await createUser({ ...person, plan: 'standard' });
  const api = createApiClient(user);
  const changeStreet = (street: string) =>
    api.put('/me/address', { street, postcode: '6003', town: 'Luzern' });
  await api.post('/account/redirecting');
  await runOperatorCommand('accounts', 'activate-redirecting', user.accountId);
  for (const street of ['Seeweg 1', 'Seeweg 2', 'Seeweg 3']) {
    await changeStreet(street);
  }
  await openSignedIn(page, user);
  await getRow(page, t('accounts.verification.title')).click();
  await captureState('letter-limit', 'Seeweg 3');

  await getButton(page, t('accounts.changeAddress.action')).click();
  await getField(page, t('accounts.fields.privateAddress')).fill('Seeweg 4');
  await captureState(
    'change-address-redirecting',
    t('accounts.changeAddress.redirecting.active.title'),
  );
  await getButton(page, t('common.save')).click();
  await captureState(
    'letter-postponed',
    t('errors.codes.letter_limit_reached'),
  );
});

test('sign-out with an unsent file', async ({
  page,
  t,
  person,
  captureState,
}) => {
  await openSignedIn(page, await createUser(person));
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('scan.upload.title')).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'Notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Notes'),
  });
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('scan.upload.save', { count: 1 })).click();

  await openTab(page, t('common.tabs.settings'));
  await getButton(page, t('accounts.signOut.action')).click();
  await captureState('sign-out-warning', t('accounts.signOut.title'));
});
