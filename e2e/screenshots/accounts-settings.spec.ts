import { openTab, pressRow } from '../actions/accounts';
import { setDeviceSwitch } from '../actions/device';
import {
  createBusinessAccount,
  createUser,
  openSignedIn,
  runOperatorCommand,
} from '../support/accounts';
import { expireConsent } from '../support/bank';
import { test } from './accountsFixtures';

test('settings of a private account', async ({
  page,
  t,
  person,
  usesExtremeData,
  pressButton,
  fillField,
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

  await pressRow(page, t('settings.language.title'));
  await captureState('language', t('settings.language.subtitle'));
  await pressButton('common.close');
  await pressRow(page, t('settings.notifications.title'));
  await captureState(
    'notifications',
    t('settings.notifications.kinds.newMail.subtitle'),
  );
  await pressButton('common.back');
  await pressRow(page, t('settings.password.title'));
  await captureState('change-password', t('settings.password.otherDevices'));
  await pressButton('common.back');
  await pressRow(page, t('settings.data.privateAddress'));
  await captureState(
    'address-verified',
    t('accounts.verification.verifiedTitle'),
  );
  await pressButton('common.back');

  await pressRow(page, t('settings.data.deleteAccount.private'));
  await captureState('delete-data', t('accounts.deletion.title.private'));
  await fillField('accounts.deletion.password', user.password);
  await pressButton('accounts.deletion.submit');
  await captureState('deletion-banner', t('accounts.deletion.cancel'));
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await captureState('settings-offline', t('common.offline'));
});

test('mail redirecting', async ({
  page,
  t,
  person,
  businessName,
  pressButton,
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

  await pressButton('settings.redirecting.activate');
  await captureState(
    'redirecting-request',
    t('settings.redirecting.request.title'),
  );
  await pressButton('settings.redirecting.request.confirm');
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
  await pressRow(page, t('settings.redirecting.title'));
  await captureState('redirecting-stop', t('settings.redirecting.stop.title'));
});

test('address verification', async ({
  page,
  t,
  person,
  pressButton,
  captureState,
}) => {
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

  await pressRow(page, t('accounts.switcher.title'));
  await pressButton('business.create.action');
  await captureState(
    'create-business-unverified',
    t('business.create.needsVerification'),
  );
  await pressButton('accounts.verification.enterCode');
  await captureState('verification', t('accounts.verification.instruction'));
  await pressButton('accounts.verification.newLetter.action');
  await captureState('new-letter', t('accounts.verification.newLetter.body'));
  await pressButton('common.cancel');
  await pressButton('accounts.changeAddress.action');
  await captureState('change-address', t('accounts.changeAddress.consequence'));
});

test('sign-out with an unsent file', async ({
  page,
  t,
  person,
  pressButton,
  captureState,
}) => {
  await openSignedIn(page, await createUser(person));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton('scan.upload.title');
  await (
    await fileChooser
  ).setFiles({
    name: 'Notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Notes'),
  });
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await page
    .getByRole('button', { name: t('scan.upload.save', { count: 1 }) })
    .click();

  await openTab(page, t('common.tabs.settings'));
  await pressButton('accounts.signOut.action');
  await captureState('sign-out-warning', t('accounts.signOut.title'));
});
