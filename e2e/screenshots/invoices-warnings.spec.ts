import { randomUUID } from 'node:crypto';
import { openTab } from '../actions/navigation';
import { CREDITOR_NAME, ORDINARY_IBAN } from '../actions/payments';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import {
  expireConsent,
  setBankBehavior,
  settleBankPayment,
} from '../support/bank';
import { deliverLetter } from '../support/incomingMail';
import { editInvoice } from '../support/invoices';
import { getButton, getCheckbox, getRow } from '../support/locators';
import { expect } from '../support/test';
import { test } from './commonFixtures';

const WITH_BANK = { bankIds: ['aarhorn'] };

test('an unverified sender', async ({ page, t, captureWithText }) => {
  const user = await createUser(WITH_BANK);
  await deliverLetter(user, { letter: 'hotel' });
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, 'Belrive').click();
  await captureWithText(
    'invoice-first-payment',
    t('invoices.firstPayment.from.unverified'),
  );
});

test('changed details and every warning in the confirmation', async ({
  page,
  t,
  captureWithText,
}) => {
  const owner = await createUser();
  const account = await createBusinessAccount(owner, WITH_BANK);
  const member = await createUser({ name: 'Nadia Caflisch' });
  await addMember(account, member);
  const details = { iban: ORDINARY_IBAN, reference: null };
  for (const paidBill of [{}, { details, amount: '632.95' }]) {
    const { invoiceId } = await deliverLetter(account, paidBill);
    await createApiClient(owner, account).post(
      `/invoices/${invoiceId}/mark-paid`,
    );
  }
  const { invoiceId } = await deliverLetter(account, { amount: '532.95' });
  await editInvoice(createApiClient(member, account), invoiceId, {
    amount: '632.95',
    iban: ORDINARY_IBAN,
  });
  await openSignedIn(page, owner, account);

  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();
  await captureWithText('invoice-changed-details', '532.95');

  await getCheckbox(page, t('invoices.newIban.confirm')).click();
  await getButton(page, t('invoices.duplicate.payAnyway')).click();
  await captureWithText(
    'invoice-confirmation-warnings',
    t('invoices.confirmation.title'),
  );
});

test('two unpaid copies', async ({ page, t, captureWithText }) => {
  const user = await createUser(WITH_BANK);
  const referenceOf = randomUUID();
  await deliverLetter(user, { referenceOf, source: 'scan', daysAgo: 40 });
  await deliverLetter(user, { referenceOf, source: 'scan' });
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.invoices'));
  await captureWithText(
    'invoices-unpaid-copies',
    t('invoices.unpaidCopy.pill'),
  );
  await getRow(page, CREDITOR_NAME).click();
  await captureWithText('invoice-unpaid-copy', t('invoices.unpaidCopy.open'));
});

test('a foreign IBAN with a distant due date', async ({
  page,
  t,
  captureScreen,
}) => {
  const user = await createUser(WITH_BANK);
  await deliverLetter(user, {
    source: 'scan',
    paymentTermDays: 400,
    details: { iban: 'TR330006100519786457841326', reference: null },
  });
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();
  await page
    .getByText(
      new RegExp(t('invoices.executionDate.errors.tooLate', { date: '.+' })),
    )
    .scrollIntoViewIfNeeded();
  await captureScreen('invoice-date-too-late');
});

test('a payment after the end of its consent', async ({
  page,
  t,
  captureScreen,
  captureWithText,
}) => {
  const bankName = 'Bank Aarhorn';
  const user = await createUser(WITH_BANK);
  const { invoiceId, reference } = await deliverLetter(user, {
    source: 'scan',
    paymentTermDays: 120,
  });
  await setBankBehavior(reference, 'hold');
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();
  await page
    .getByText(
      new RegExp(
        t('invoices.executionDate.afterConsent', { bankName, date: '.+' }),
      ),
    )
    .scrollIntoViewIfNeeded();
  await captureScreen('invoice-date-after-consent');

  await getButton(page, /CHF/).last().click();
  await getButton(page, t('invoices.confirmation.confirm')).click();
  await settleBankPayment(reference, 'reject');
  await expect(getButton(page, t('invoices.failure.payAgain'))).toBeVisible();
  await expireConsent(user, 'aarhorn');
  await editInvoice(createApiClient(user), invoiceId, { amount: '200.00' });
  await captureWithText(
    'invoice-failed-edited',
    t('invoices.failure.editedSince'),
  );
});
