import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  createBusiness,
  createEmailAddress,
  createEmployee,
  expectActiveAccount,
  waitForInvitationUrl,
} from '../actions/accounts';
import { readDeviceStorage } from '../actions/device';
import { searchArchive } from '../actions/documents';
import { fillFields } from '../actions/forms';
import { openSettingsRow, openTab } from '../actions/navigation';
import {
  expectInvoiceStatus,
  openInvoice,
  payInvoice,
} from '../actions/payments';
import {
  addMember,
  createApiClient,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { listBankPayments } from '../support/bank';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRadio, getRow } from '../support/locators';
import { expect, test } from '../support/test';

test('a couple each pay a bill from one postbox', async ({ page, browser }) => {
  const lena = await createUser({ bankIds: ['aarhorn'] });
  const jonas = await createUser({
    name: 'Jonas Brändli',
    email: createEmailAddress('jonas'),
  });
  const electricity = await deliverLetter(lena, { amount: '120.00' });
  const dentist = await deliverLetter(lena, {
    letter: 'dentist',
    senderName: 'Praxis Lindtal',
    amount: '80.00',
  });

  await openSignedIn(page, lena);
  await openSettingsRow(page, 'Share this postbox');
  await getButton(page, 'Invite by e-mail').click();
  await fillFields(page, { 'E-mail': jonas.email });
  await page.getByRole('switch', { name: 'May pay invoices' }).click();
  await expect(page.getByText('All earlier documents become')).toBeVisible();
  await getButton(page, 'Send invitation').click();

  const jonasPage = await browser.newPage();
  await openSignedIn(jonasPage, jonas);
  await jonasPage.goto(await waitForInvitationUrl(jonas.email));
  await jonasPage.getByRole('link', { name: 'Open the Couvert app' }).click();
  await getButton(jonasPage, 'Join shared postbox').click();
  await expectActiveAccount(jonasPage, lena.name);
  await openInvoice(jonasPage, 'Praxis Lindtal');
  await payInvoice(jonasPage);
  await expectInvoiceStatus(jonasPage, 'Scheduled');

  await getButton(page, 'Back').click();
  await openInvoice(page);
  await payInvoice(page);

  await expect
    .poll(() => listBankPayments(electricity.reference))
    .toMatchObject([{ amount: '120.00' }]);
  await expect
    .poll(() => listBankPayments(dentist.reference))
    .toMatchObject([{ amount: '80.00' }]);
  await jonasPage.close();
});

test('an employee who is limited to assigned mail loses the other mail and gets a forwarded letter', async ({
  page,
  browser,
}) => {
  const { owner, business } = await createBusiness();
  const payslip = await deliverLetter(business, {
    letter: 'pension',
    subject: 'Payslips December',
  });
  await deliverLetter(business, { subject: 'Workshop electricity' });
  const employeePage = await browser.newPage();
  await openSignedIn(employeePage, await createEmployee(business), business);
  await expect
    .poll(() => readDeviceStorage(employeePage))
    .toContain(payslip.documentId);

  await openSignedIn(page, owner, business);
  await openSettingsRow(page, 'Business Account Management');
  await getRow(page, 'Nadia Caflisch').click();
  await getRadio(page, 'Only mail assigned to them').click();
  await getButton(page, 'Save changes').click();
  await expect(employeePage.getByText('No mail for you')).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(employeePage))
    .not.toContain(payslip.documentId);

  await getButton(page, 'Back').click();
  await openTab(page, 'Postbox');
  await getRow(page, 'Workshop electricity').click();
  await getButton(page, 'Forward').click();
  await getRadio(page, 'Nadia Caflisch').click();
  await getButton(page, 'Forward to Nadia').click();

  await expect(getRow(employeePage, 'Workshop electricity')).toBeVisible();
  await expect(employeePage.getByText('Payslips December')).toHaveCount(0);
  await employeePage.close();
});

test('an employee with assigned mail returns to the postbox after forwarding a letter away', async ({
  page,
}) => {
  const { owner, business } = await createBusiness();
  const employee = await createUser({ hasPrivateAccount: false });
  await addMember(business, employee, { access: 'assigned' });
  const { documentId, title } = await deliverLetter(business);
  await createApiClient(owner, business).post(
    `/documents/${documentId}/forward-to-member`,
    { clientId: randomUUID(), userId: employee.userId },
  );
  await openSignedIn(page, employee, business);

  await getRow(page, title).click();
  await getButton(page, 'Forward').click();
  await getRadio(page, owner.name).click();
  await fillFields(page, { 'Message (optional)': 'This one is yours' });
  await getButton(page, /^Forward to/).click();

  await expect(page.getByText('No mail for you')).toBeVisible();
});

test('an accountant exports the mail and can change nothing', async ({
  page,
}) => {
  const { business } = await createBusiness();
  const accountant = await createUser({ hasPrivateAccount: false });
  await addMember(business, accountant, { access: 'read_only' });
  await deliverLetter(business, { subject: 'Workshop electricity' });
  await openSignedIn(page, accountant, business);

  await getRow(page, 'Workshop electricity').click();
  await expect(getButton(page, 'Share')).toBeVisible();
  await expect(getButton(page, /^(Archive|Forward|Edit|Delete)$/)).toHaveCount(
    0,
  );
  await getButton(page, 'Back').click();
  await searchArchive(page, 'workshop');
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export and share').click();

  // A ZIP archive stores its entry names uncompressed.
  const archive = await readFile(await (await download).path(), 'utf8');
  expect(archive).toContain('Workshop electricity.pdf');
});
