import { openTab } from '../actions/navigation';
import { ORDINARY_IBAN } from '../actions/payments';
import { deliverBills } from '../actions/paySeveral';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getField, getRow, getSheet } from '../support/locators';
import { test } from './commonFixtures';

test('one invoice', async ({ page, t, captureWithText }) => {
  const user = await createUser();
  await deliverBills(user, 1, { source: 'scan' });
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, 'Zahnpraxis').click();
  await captureWithText('ebanking-entry', t('ebanking.subtitle'));

  await getRow(page, t('ebanking.title')).click();
  await captureWithText('ebanking-options', t('ebanking.file.title'));

  await getRow(page, t('ebanking.file.title')).click();
  await getField(page, t('ebanking.file.debtorIban')).fill(ORDINARY_IBAN);
  await captureWithText('ebanking-iban', t('ebanking.file.debtorIbanHint'));

  await getButton(page, t('ebanking.file.submit')).click();
  await captureWithText('ebanking-result', t('ebanking.result.pain001.body'));

  await getButton(getSheet(page), t('common.close')).click();
  await getSheet(page).waitFor({ state: 'hidden' });
  await captureWithText(
    'ebanking-exported',
    t('invoices.duplicate.match.exported'),
  );

  await getRow(page, t('ebanking.title')).click();
  await captureWithText('ebanking-duplicate', t('ebanking.confirmUnpaid'));
});

test('a selection with a foreign IBAN', async ({
  page,
  t,
  captureWithText,
}) => {
  const user = await createUser();
  await deliverBills(user, 2, { source: 'scan' });
  await deliverLetter(user, {
    senderName: 'Hotel Adler',
    details: { iban: 'DE89370400440532013000', reference: null },
  });
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.invoices'));
  await getButton(page, t('postbox.selection.start')).click();
  await getButton(page, t('paySeveral.selection.selectAll')).click();
  await getButton(page, /· CHF/).click();
  await captureWithText('ebanking-review', t('ebanking.subtitle'));

  await getRow(page, t('ebanking.title')).click();
  await captureWithText(
    'ebanking-selection',
    t('errors.fields.qr_bill_swiss_iban_only'),
  );
});
