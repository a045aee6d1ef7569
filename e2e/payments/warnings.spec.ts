import { openTab } from '../actions/navigation';
import {
  confirmPayment,
  CREDITOR_NAME,
  expectInvoiceStatus,
  getPayButton,
  openInvoice,
  openSecondBill,
  payInvoice,
} from '../actions/payments';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import {
  deliverLetter,
  renderLetterPdf,
  sendMail,
} from '../support/incomingMail';
import { editInvoice } from '../support/invoices';
import {
  getButton,
  getCheckbox,
  getRadio,
  getRow,
  getSheet,
} from '../support/locators';
import { expect, test } from '../support/test';

test('a possible duplicate is paid after "Pay anyway"', async ({ page }) => {
  await openSecondBill(page, { subject: 'Zahlungserinnerung' });
  await expect(
    page.getByText('You may already have paid this bill'),
  ).toBeVisible();

  await getButton(page, 'Pay anyway').click();
  await confirmPayment(page);

  await expectInvoiceStatus(page, 'Scheduled');
});

test('"Archive without paying" removes a duplicate and archives its document', async ({
  page,
}) => {
  const { title } = await openSecondBill(page, {
    subject: 'Zahlungserinnerung',
  });

  await getButton(page, 'Archive without paying').click();

  await expect(page.getByText('No open invoices')).toBeVisible();
  await openTab(page, 'Archive');
  await expect(getRow(page, title)).toBeVisible();
});

test('a new IBAN of a known creditor is paid only after the checkbox', async ({
  page,
}) => {
  await openSecondBill(page, { accountNumber: '902716653' });
  await expect(page.getByText('New IBAN for this creditor')).toBeVisible();
  await expect(getRadio(page, 'Bank Aarhorn')).toBeChecked();
  await expect(getPayButton(page)).toBeDisabled();

  await getCheckbox(page, 'I have checked the new IBAN').click();
  await payInvoice(page);

  await expectInvoiceStatus(page, 'Scheduled');
});

test('a forwarded bill of a lookalike creditor shows the new IBAN and its real sender', async ({
  page,
}) => {
  const user = await createUser({ bankIds: ['aarhorn'] });
  const { invoiceId } = await deliverLetter(user, {
    senderName: CREDITOR_NAME,
  });
  await createApiClient(user).post(`/invoices/${invoiceId}/mark-paid`);
  const pdf = await renderLetterPdf({
    senderName: `${CREDITOR_NAME} Inkasso`,
    accountNumber: '902716653',
  });
  await sendMail({
    from: 'bills@quickmail.example',
    to: user.postboxEmail,
    subject: 'Fwd: Electricity bill',
    text: `---------- Forwarded message ---------\nFrom: ${CREDITOR_NAME} <service@aarlicht.example>`,
    attachments: [{ filename: 'bill.pdf', content: pdf }],
  });
  await openSignedIn(page, user);

  await openInvoice(page, 'Inkasso');

  await expect(page.getByText('New IBAN for this creditor')).toBeVisible();
  await expect(
    page.getByRole('alert').filter({ hasText: 'From address, not verified' }),
  ).toContainText('bills@quickmail.example');
});

test("the owner's confirmation repeats a member's change of the amount", async ({
  page,
}) => {
  const owner = await createUser();
  const account = await createBusinessAccount(owner, { bankIds: ['aarhorn'] });
  const member = await createUser({ name: 'Nadia Caflisch' });
  await addMember(account, member, { mayPayInvoices: false });
  const { invoiceId } = await deliverLetter(account, { amount: '80.00' });
  await editInvoice(createApiClient(member, account), invoiceId, {
    amount: '800.00',
  });
  await openSignedIn(page, owner, account);
  await openInvoice(page);

  await getPayButton(page).click();

  await expect(getSheet(page)).toContainText(
    'Amount changed by Nadia Caflisch',
  );
  await expect(getSheet(page)).toContainText('from CHF 80.00 to CHF 800.00');
});
