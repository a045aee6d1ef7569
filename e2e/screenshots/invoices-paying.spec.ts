import { setDeviceSwitch } from '../actions/device';
import { CREDITOR_NAME } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { expireConsent } from '../support/bank';
import { deliverLetter } from '../support/incomingMail';
import { LONG_CREDITOR_NAME, MAX_AMOUNT, test } from './paymentFixtures';

test('source, confirmation and form', async ({
  page,
  t,
  usesExtremeData,
  clickButton,
  clickTab,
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

  await clickTab(t('common.tabs.invoices'));
  await captureWithText(
    'invoices-single',
    t('invoices.summary.open', { count: 1 }),
  );
  await clickButton(new RegExp(senderName));
  await captureWithText('invoice-open', t('invoices.source.title'));

  await page
    .getByRole('radio', { name: t('banking.transactionAccount.title') })
    .click();
  await captureWithText(
    'invoice-balance-too-low',
    t('errors.codes.insufficient_balance'),
  );

  await page.getByRole('radio', { name: 'Aarhorn' }).click();
  await clickButton(/CHF/);
  await captureWithText(
    'invoice-confirmation',
    t('invoices.confirmation.title'),
  );
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await clickButton(t('invoices.confirmation.confirm'));
  await captureWithText(
    'invoice-confirmation-offline',
    t('errors.codes.offline'),
  );
  await setDeviceSwitch(page, 'connectivity', 'online');
  await clickButton(t('common.close'));

  await clickButton(t('common.edit'));
  await captureWithText('invoice-edit', t('invoices.fields.iban'));
  await page
    .getByLabel(t('invoices.fields.iban'))
    .fill('CH65 3099 9000 4527 8730 1');
  await page
    .getByRole('textbox', { name: t('invoices.fields.amount') })
    .fill('1,234');
  await clickButton(t('common.save'));
  await captureWithText(
    'invoice-edit-invalid',
    t('invoices.form.ambiguousAmount'),
  );
  await clickButton(new RegExp(t('invoices.fields.currency')));
  await captureWithText('invoice-currency', t('invoices.currencies.CHF'));
  await page.getByRole('radio', { name: 'CHF' }).click();
  await captureWithText('invoice-edit-address', t('invoices.form.countryHint'));
  await clickButton(t('common.cancel'));
  await clickButton(t('ui.discard.confirm'));

  await clickButton(t('invoices.actions.more'));
  await captureWithText('invoice-menu', t('invoices.actions.dismiss'));
  await clickButton(t('invoices.actions.markPaid'));
  await captureWithText('invoice-marked-paid', t('invoices.markedPaidNote'));
});
