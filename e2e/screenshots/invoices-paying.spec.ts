import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { CREDITOR_NAME } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { expireConsent } from '../support/bank';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getField, getRadio, getRow } from '../support/locators';
import { test } from './commonFixtures';
import { LONG_CREDITOR_NAME, MAX_AMOUNT } from './extremeData';

test('source, confirmation and form', async ({
  page,
  t,
  usesExtremeData,
  captureWithText,
}) => {
  test.slow();
  const senderName = usesExtremeData ? LONG_CREDITOR_NAME : CREDITOR_NAME;
  const amount = usesExtremeData ? MAX_AMOUNT : '248.65';
  const user = await createUser({
    balanceChf: '50.00',
    bankIds: ['aarhorn', 'lindtal'],
  });
  await expireConsent(user, 'lindtal');
  await deliverLetter(user, {
    senderName,
    amount,
    daysAgo: usesExtremeData ? 40 : 0,
  });
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.invoices'));
  await captureWithText(
    'invoices-single',
    t('invoices.summary.open', { count: 1 }),
  );
  await getRow(page, senderName).click();
  await captureWithText('invoice-open', t('invoices.source.title'));

  await getRadio(page, t('banking.transactionAccount.title')).click();
  await captureWithText(
    'invoice-balance-too-low',
    t('errors.codes.insufficient_balance'),
  );

  await getRadio(page, 'Aarhorn').click();
  await getButton(page, /CHF/).last().click();
  await captureWithText(
    'invoice-confirmation',
    t('invoices.confirmation.title'),
  );
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('invoices.confirmation.confirm')).click();
  await captureWithText(
    'invoice-confirmation-offline',
    t('errors.codes.offline'),
  );
  await setDeviceSwitch(page, 'connectivity', 'online');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('common.edit')).click();
  await captureWithText('invoice-edit', t('invoices.fields.iban'));
  await getField(page, t('invoices.fields.iban')).fill(
    'CH65 3099 9000 4527 8730 1',
  );
  await getField(page, t('invoices.fields.amount')).fill('1,234');
  await getButton(page, t('common.save')).click();
  await captureWithText(
    'invoice-edit-invalid',
    t('invoices.form.ambiguousAmount'),
  );
  await getRow(page, t('invoices.fields.currency')).click();
  await captureWithText('invoice-currency', t('invoices.currencies.CHF'));
  await getRadio(page, 'CHF').click();
  await captureWithText('invoice-edit-address', t('invoices.form.countryHint'));
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('ui.discard.confirm')).click();

  await getButton(page, t('invoices.actions.more')).click();
  await captureWithText('invoice-menu', t('invoices.actions.dismiss'));
  await getButton(page, t('invoices.actions.markPaid')).click();
  await captureWithText(
    'invoice-mark-paid-sheet',
    t('paySeveral.paidMarking.date'),
  );
  await getButton(page, t('common.save')).click();
  await captureWithText('invoice-marked-paid', t('invoices.markedPaidNote'));
});
