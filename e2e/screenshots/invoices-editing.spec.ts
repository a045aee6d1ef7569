import { readFile } from 'node:fs/promises';
import { fillFields } from '../actions/forms';
import { openTab } from '../actions/navigation';
import { CREDITOR_NAME, ORDINARY_IBAN } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { reverseTopUp } from '../support/bank';
import { deliverLetter, sendMail } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { test } from './commonFixtures';

test('edited details and their history', async ({
  page,
  t,
  captureWithText,
}) => {
  const user = await createUser();
  await deliverLetter(user, { senderName: CREDITOR_NAME });
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();
  await getButton(page, t('common.edit')).click();

  await fillFields(page, {
    [t('invoices.fields.reference')]: '21 00000',
    [t('invoices.fields.amount')]: '95.00',
  });
  await getButton(page, t('common.save')).click();
  await captureWithText(
    'invoice-edit-refused',
    t('errors.fields.invalid_qr_reference'),
  );

  await fillFields(page, { [t('invoices.fields.iban')]: ORDINARY_IBAN });
  await getButton(page, t('common.save')).click();
  await page.getByText(t('invoices.form.saved')).waitFor();
  await getButton(page, t('invoices.actions.more')).click();
  await getButton(page, t('invoices.actions.openDocument')).click();
  await captureWithText(
    'document-history-changes',
    t('postbox.history.events.received'),
  );
});

test('a removed slip', async ({ page, t, captureWithText }) => {
  const user = await createUser();
  const content = await readFile('e2e/fixtures/three-instalments.pdf');
  await sendMail({
    to: user.postboxEmail,
    subject: 'Steuerrechnung',
    attachments: [{ filename: 'Steuerrechnung.pdf', content }],
  });
  await openSignedIn(page, user);
  await getRow(page, 'Steuerrechnung').click();
  await getButton(page, /31\.12\.2027/).click();

  await getButton(page, t('invoices.actions.more')).click();
  await getButton(page, t('invoices.actions.dismiss')).click();

  await captureWithText('document-removed-slip', t('invoices.actions.restore'));
});

test('a balance on hold', async ({ page, t, captureWithText }) => {
  const user = await createUser({ balanceChf: '20.00' });
  await reverseTopUp(user, '300.00');
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.settings'));

  await getRow(page, t('banking.transactionAccount.title')).click();

  await captureWithText('banking-balance-blocked', t('banking.blocked.title'));
});
