import { setDeviceSwitch } from '../actions/device';
import { CREDITOR_NAME } from '../actions/payments';
import {
  addMember,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { deliverLetter } from '../support/incomingMail';
import { test } from './paymentFixtures';

const INVOICE_ROUTES = new RegExp(`^${API_URL}/invoices`);

test('loading, timeout, error, empty and offline', async ({
  page,
  t,
  clickButton,
  clickTab,
  captureScreen,
  captureWithText,
}) => {
  await page.route(INVOICE_ROUTES, () => {});
  await openSignedIn(page, await createUser());
  await clickTab(t('common.tabs.invoices'));
  await captureScreen('invoices-loading');
  await captureWithText('invoices-timeout', t('ui.errorTitles.timeout'));

  await page.route(INVOICE_ROUTES, route => route.fulfill({ status: 500 }));
  await clickButton(t('common.tryAgain'));
  await captureWithText('invoices-error', t('ui.errorTitles.failed'));

  await page.unroute(INVOICE_ROUTES);
  await clickButton(t('common.tryAgain'));
  await captureWithText('invoices-empty', t('invoices.emptyTitle.open'));

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await clickTab(t('invoices.segments.paid'));
  await captureWithText('invoices-offline', t('ui.errorBodies.offline'));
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
