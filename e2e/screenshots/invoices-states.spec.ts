import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { CREDITOR_NAME } from '../actions/payments';
import {
  addMember,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { test } from './commonFixtures';

test('an empty segment and an uncached segment', async ({
  page,
  t,
  captureWithText,
}) => {
  await openSignedIn(page, await createUser());
  await openTab(page, t('common.tabs.invoices'));
  await captureWithText('invoices-empty', t('invoices.emptyTitle.open'));

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await openTab(page, t('invoices.segments.paid'));
  await captureWithText(
    'invoices-segment-offline',
    t('ui.errorBodies.offline'),
  );
});

test('a member who may not pay', async ({ page, t, captureWithText }) => {
  const account = await createBusinessAccount(await createUser(), {
    bankIds: ['firnbank'],
  });
  const member = await createUser();
  await addMember(account, member, { mayPayInvoices: false });
  await deliverLetter(account, { senderName: CREDITOR_NAME });
  await openSignedIn(page, member, account);

  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();
  await captureWithText(
    'invoice-not-permitted',
    t('invoices.pay.notPermitted'),
  );

  await getButton(page, t('common.back')).click();
  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('banking.accounts.title')).click();
  await captureWithText(
    'banking-not-permitted',
    t('banking.accounts.readOnly'),
  );
});
