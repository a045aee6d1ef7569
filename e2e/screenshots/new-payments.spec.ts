import { addCalendarDays, getToday } from '../../src/utils/dates';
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
import { getButton, getRow } from '../support/locators';
import { createNewPayment, markPaid, RENT } from '../support/newPayments';
import { ROUTE_HANDLERS, test } from './commonFixtures';
import { LONG_CREDITOR_NAME, MAX_AMOUNT } from './extremeData';

test('paid totals, a repeat and a new payment', async ({
  page,
  t,
  usesExtremeData,
  captureWithText,
}) => {
  const user = await createUser({ bankIds: ['aarhorn'] });
  const api = createApiClient(user);
  const rent = usesExtremeData
    ? { creditorName: LONG_CREDITOR_NAME, amount: MAX_AMOUNT }
    : RENT;
  // The repeat's first invoice follows a month later, so the test creates none.
  const dueDate = addCalendarDays(getToday(), 1);
  for (const month of ['2024-12', '2025-03', '2025-06', '2025-11', '2025-12']) {
    await markPaid(
      api,
      await createNewPayment(api, { ...rent, dueDate }),
      `${month}-01`,
    );
  }
  const { invoiceId } = await deliverLetter(user, {
    senderName: rent.creditorName,
  });
  await markPaid(api, invoiceId, '2025-11-18');
  const euroDetails = {
    creditorName: 'Hôtel Belrive',
    amount: '354.00',
    currency: 'EUR',
  };
  await markPaid(api, await createNewPayment(api, euroDetails), '2025-11-20');
  await openSignedIn(page, user);
  const goBack = () => getButton(page, t('common.back')).click();

  await openTab(page, t('common.tabs.invoices'));
  await openTab(page, t('invoices.segments.paid'));
  await getRow(page, rent.creditorName).waitFor();
  await captureWithText(
    'invoices-paid-year',
    t('totals.segment.paid', { count: 6 }),
  );
  await getRow(page, rent.creditorName).click();
  await captureWithText('invoice-follow-up', t('repeats.off'));
  await getRow(page, t('repeats.off')).click();
  await captureWithText('repeat-start', t('repeats.start.monthly'));
  await getButton(page, t('repeats.start.monthly')).click();
  await page.getByText(t('repeats.started')).waitFor();
  await goBack();

  await getButton(page, t('repeats.list.title')).click();
  await captureWithText('repeats', t('repeats.intervals.monthly'));
  await getRow(page, t('repeats.intervals.monthly')).click();
  await captureWithText('repeat-change', t('repeats.ending.action'));
  await getButton(page, t('repeats.ending.action')).click();
  await captureWithText('repeat-end', t('repeats.ending.title'));
  await getButton(page, t('repeats.ending.confirm')).click();
  await captureWithText('repeats-empty', t('repeats.list.emptyTitle'));
  await getButton(page, t('newPayment.title')).click();
  await captureWithText('new-payment', t('newPayment.recentlyPaid'));
  await getRow(page, t('newPayment.newIban')).click();
  await getButton(page, t('common.continue')).click();
  await captureWithText('new-payment-invalid', t('invoices.fields.iban'));
  await goBack();
  await getButton(page, t('common.close')).click();
  await goBack();

  await openTab(page, t('common.tabs.archive'));
  await page.getByRole('searchbox').fill(rent.creditorName);
  const linkText = t('totals.documentless.link', { count: 5 });
  await captureWithText('search-totals', linkText);
  await getButton(page, linkText).click();
  await captureWithText('documentless-invoices', '01.12.2025');
});

test('a payment that another member entered', async ({
  page,
  t,
  captureWithText,
}) => {
  const owner = await createUser();
  const account = await createBusinessAccount(owner, { bankIds: ['firnbank'] });
  const member = await createUser({ name: 'Nadia Caflisch' });
  await addMember(account, member, { mayPayInvoices: true });
  await createNewPayment(createApiClient(member, account));
  await openSignedIn(page, owner, account);

  await openTab(page, t('common.tabs.invoices'));
  await captureWithText('invoices-shortcuts', t('repeats.list.title'));
  await getRow(page, RENT.creditorName).click();
  await captureWithText(
    'invoice-entered-details',
    t('newPayment.enteredBy', { name: 'Nadia Caflisch' }),
  );
});

test('request states', async ({
  page,
  t,
  captureWithText,
  captureRequestState,
}) => {
  await openSignedIn(page, await createUser());
  await openTab(page, t('common.tabs.invoices'));

  await page.route('**/repeats', ROUTE_HANDLERS.failed);
  await getButton(page, t('repeats.list.title')).click();
  await captureRequestState('repeats', 'failed');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('newPayment.title')).click();
  await captureWithText('new-payment-empty', t('newPayment.noCreditors'));
  await page.route('**/invoices/template*', ROUTE_HANDLERS.loading, {
    times: 1,
  });
  await getRow(page, t('newPayment.newIban')).click();
  await captureRequestState('new-payment-form', 'loading');
  await getButton(page, t('common.back')).click();

  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getRow(page, t('newPayment.newIban')).click();
  await captureRequestState('new-payment-form', 'offline');
});
