import { setDeviceSwitch } from '../actions/device';
import { CREDITOR_NAME } from '../actions/payments';
import {
  addMember,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { test } from './paymentFixtures';

test('an empty segment and an uncached segment', async ({
  page,
  t,
  clickTab,
  captureWithText,
}) => {
  await openSignedIn(page, await createUser());
  await clickTab(t('common.tabs.invoices'));
  await captureWithText('invoices-empty', t('invoices.emptyTitle.open'));

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await clickTab(t('invoices.segments.paid'));
  await captureWithText(
    'invoices-segment-offline',
    t('ui.errorBodies.offline'),
  );
});

test('a member who may not pay', async ({
  page,
  t,
  clickButton,
  clickTab,
  captureWithText,
}) => {
  const account = await createBusinessAccount(await createUser(), {
    bankIds: ['firnbank'],
  });
  const member = await createUser();
  await addMember(account, member, { mayPayInvoices: false });
  await deliverLetter(account, { senderName: CREDITOR_NAME });
  await openSignedIn(page, member, account);

  await clickTab(t('common.tabs.invoices'));
  await clickButton(new RegExp(CREDITOR_NAME));
  await captureWithText(
    'invoice-not-permitted',
    t('invoices.pay.notPermitted'),
  );

  await clickButton(t('common.back'));
  await clickTab(t('common.tabs.settings'));
  await clickButton(new RegExp(t('banking.accounts.title')));
  await captureWithText(
    'banking-not-permitted',
    t('banking.accounts.readOnly'),
  );
});
