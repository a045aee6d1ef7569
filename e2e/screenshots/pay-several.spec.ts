import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { deliverBills, interruptNextPayments } from '../actions/paySeveral';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { setBankBehavior } from '../support/bank';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { expect } from '../support/test';
import { ROUTE_HANDLERS, test } from './commonFixtures';
import { interceptApi } from './documentFixtures';

const WITH_BANK = { bankIds: ['aarhorn'] };

async function selectAll(page: Page, t: TFunction) {
  await openTab(page, t('common.tabs.invoices'));
  await getButton(page, t('postbox.selection.start')).click();
  await getButton(page, t('paySeveral.selection.selectAll')).click();
}

test('selection, review and result', async ({
  page,
  t,
  captureScreen,
  captureWithText,
}) => {
  const user = await createUser(WITH_BANK);
  await deliverBills(user, 3, { source: 'scan' });
  const hotelBill = await deliverLetter(user, { letter: 'hotel' });
  await deliverLetter(user, {
    senderName: 'Garage Rietwyl',
    hasQrCode: false,
    amount: '1234.50',
  });
  await setBankBehavior(hotelBill.reference, 'reject');
  await openSignedIn(page, user);

  await selectAll(page, t);
  await captureWithText(
    'pay-several-selection',
    t('paySeveral.selection.excluded', { count: 1 }),
  );

  await getButton(page, /· CHF/).click();
  await captureWithText('pay-several-review', t('invoices.source.title'));
  await captureWithText(
    'pay-several-review-end',
    t('paySeveral.reasons.needs_check'),
  );

  await getButton(page, t('invoices.confirmation.confirm')).click();
  await expect(
    getButton(page, t('paySeveral.result.archive', { count: 3 })),
  ).toBeVisible();
  await captureScreen('pay-several-result');
});

test('an interrupted confirmation', async ({ page, t, captureWithText }) => {
  const user = await createUser(WITH_BANK);
  await deliverBills(user, 3, { source: 'scan' });
  await openSignedIn(page, user);
  await selectAll(page, t);
  await getButton(page, /· CHF/).click();
  const confirmButton = getButton(page, t('invoices.confirmation.confirm'));
  await expect(confirmButton).toBeEnabled();

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await confirmButton.click();
  await captureWithText(
    'pay-several-result-offline',
    t('paySeveral.result.unsent', { count: 3 }),
  );

  await setDeviceSwitch(page, 'connectivity', 'online');
  await interruptNextPayments(page);
  await getButton(page, t('common.tryAgain')).click();
  await captureWithText(
    'pay-several-result-unconfirmed',
    t('paySeveral.result.unconfirmed', { count: 2 }),
  );

  await interceptApi(page, /^\/payments$/, ROUTE_HANDLERS.loading);
  await getButton(page, t('common.tryAgain')).click();
  await captureWithText('pay-several-sending', t('paySeveral.result.sending'));
});

test('request states of the review', async ({
  page,
  t,
  captureWithText,
  captureRequestState,
}) => {
  const user = await createUser(WITH_BANK);
  const [{ invoiceId }] = await deliverBills(user, 1);
  await openSignedIn(page, user);
  await interceptApi(page, /^\/payments\/review$/, ROUTE_HANDLERS.loading);
  await selectAll(page, t);
  await getButton(page, t('paySeveral.review.title')).click();
  await captureRequestState('pay-several-review', 'loading');
  await captureRequestState('pay-several-review', 'timeout');

  await interceptApi(page, /^\/payments\/review$/, ROUTE_HANDLERS.forbidden);
  await getButton(page, t('common.tryAgain')).click();
  await captureRequestState('pay-several-review', 'forbidden');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await createApiClient(user).post(`/invoices/${invoiceId}/mark-paid`);
  await captureWithText(
    'pay-several-review-empty',
    t('paySeveral.review.emptyTitle'),
  );
});

test('a checked invoice with a comment and an assignee', async ({
  page,
  t,
  captureWithText,
}) => {
  const owner = await createUser({ name: 'Reto Zumbühl' });
  const account = await createBusinessAccount(owner, WITH_BANK);
  const member = await createUser({ name: 'Nadia Caflisch' });
  await addMember(account, member, { mayPayInvoices: false });
  const [{ documentId }] = await deliverBills(account, 2, { source: 'scan' });
  const message = 'Does this match the order from December?';
  await createApiClient(owner, account).post(
    `/documents/${documentId}/forward-to-member`,
    { clientId: randomUUID(), userId: member.userId, message },
  );
  await openSignedIn(page, member, account);
  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, 'Zahnpraxis').click();
  await captureWithText('invoice-to-check', message);

  await getButton(page, t('collaboration.markChecked')).click();
  const checkText = t('collaboration.checkedBy', { name: member.name });
  await captureWithText('invoice-checked', checkText);

  await getButton(page, t('common.back')).click();
  await captureWithText('invoices-checked-row', checkText);
});
