import { createBusiness } from '../actions/accounts';
import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getPageImage, getRow } from '../support/locators';
import { expect } from '../support/test';
import { test } from './documentFixtures';

test('scan draft, also after a revocation', async ({
  page,
  t,
  captureWithText,
}) => {
  const { owner, business } = await createBusiness();
  const employee = await createUser({ hasPrivateAccount: false });
  const { membershipId } = await addMember(business, employee);
  await openSignedIn(page, employee, business);
  await setDeviceSwitch(page, 'cameraPermission', 'granted');
  await getButton(page, t('scan.title')).click();
  await getButton(page, t('scan.camera.capture')).click();
  await expect(getButton(page, t('scan.camera.review'))).toBeVisible();

  await page.reload();
  await captureWithText('scan-draft-card', t('scan.draft.status'));
  await getButton(page, t('common.continue')).click();
  await captureWithText('scan-draft-resumed', t('scan.draft.resumed'));

  await createApiClient(owner, business).delete(`/members/${membershipId}`);
  await captureWithText(
    'scan-queue-revoked',
    t('scan.queue.accountUnavailable'),
  );
});

test('uploads beyond the allowance of another account', async ({
  page,
  t,
  captureWithText,
}) => {
  const user = await createUser({ plan: 'starter', starterUploadsUsed: 24 });
  const business = await createBusinessAccount(user);
  await openSignedIn(page, user);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, t('scan.upload.title')).click();
  await (
    await fileChooser
  ).setFiles(
    ['Lease.txt', 'Receipt.txt', 'Salary.txt'].map(name => ({
      name,
      mimeType: 'text/plain',
      buffer: Buffer.from(name),
    })),
  );
  await captureWithText(
    'scan-upload-excess',
    t('scan.allowance.excess', { count: 2 }),
  );

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('scan.upload.save', { count: 3 })).click();
  await getButton(page, t('common.tabs.add')).click();
  await captureWithText(
    'scan-allowance-queued',
    t('scan.allowance.queued', { count: 1 }),
  );

  await openSignedIn(page, user, business);
  await setDeviceSwitch(page, 'connectivity', 'online');
  const status = t('scan.queue.failedCount', { count: 2 });
  await getButton(page, new RegExp(status)).click();
  await captureWithText(
    'account-switcher-failed-uploads',
    t('business.create.action'),
  );
});

test('offline Archive', async ({ page, t, captureWithText }) => {
  const user = await createUser({ hasSampleMail: true });
  const { title } = await deliverLetter(user, { subject: 'Household policy' });
  await openSignedIn(page, user);
  await getRow(page, title).click();
  await expect(getPageImage(page)).toBeVisible();
  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.archive'));
  await expect(getButton(page, t('archive.trash.title'))).toBeVisible();

  await setDeviceSwitch(page, 'connectivity', 'offline');

  await captureWithText('archive-on-this-phone', t('archive.onThisPhone'));
});
