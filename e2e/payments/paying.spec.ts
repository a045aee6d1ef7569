import { setDeviceSwitch } from '../actions/device';
import {
  confirmPayment,
  expectInvoiceStatus,
  getPayButton,
  openNewInvoice,
  payInvoice,
} from '../actions/payments';
import { createApiClient } from '../support/accounts';
import {
  creditTopUp,
  listBankPayments,
  setBankBehavior,
  settleBankPayment,
} from '../support/bank';
import { editInvoice } from '../support/invoices';
import { getButton, getRadio } from '../support/locators';
import { expect, test } from '../support/test';

const WITH_BANK = { bankIds: ['aarhorn'] };

test('cancelling reopens the invoice and refunds the transaction account', async ({
  page,
}) => {
  const { reference } = await openNewInvoice(
    page,
    { balanceChf: '100.00' },
    { amount: '80.00' },
  );
  await setBankBehavior(reference, 'hold');
  await payInvoice(page);

  await getButton(page, 'Cancel payment').click();
  await getButton(page, 'Yes, cancel it').click();

  await expectInvoiceStatus(page, 'Open');
  await expect(page.getByText('Balance CHF 100.00')).toBeVisible();
});

test('cancelling a payment for a future date keeps its source', async ({
  page,
}) => {
  const { reference } = await openNewInvoice(page, {
    ...WITH_BANK,
    balanceChf: '300.00',
  });
  await setBankBehavior(reference, 'execute_on_date');
  await getRadio(page, 'Transaction Account').click();
  await payInvoice(page);

  await getButton(page, 'Cancel payment').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(getRadio(page, 'Transaction Account')).toBeChecked();
});

test('Cancel disappears once the payment is sent', async ({ page }) => {
  const { reference } = await openNewInvoice(page, WITH_BANK);
  await setBankBehavior(reference, 'hold');
  await payInvoice(page);
  const cancelButton = getButton(page, 'Cancel payment');
  await expect(cancelButton).toBeVisible();

  await settleBankPayment(reference, 'send');

  await expect(cancelButton).toBeHidden();
  await expectInvoiceStatus(page, 'Scheduled');
});

test('a failed invoice can be paid again', async ({ page }) => {
  const { reference } = await openNewInvoice(page, WITH_BANK);
  await setBankBehavior(reference, 'hold');
  await payInvoice(page);
  await settleBankPayment(reference, 'reject');

  await getButton(page, 'Pay again').click();
  await payInvoice(page);

  await expectInvoiceStatus(page, 'Paid');
});

test('a top-up enables Pay without a refresh', async ({ page }) => {
  const { user } = await openNewInvoice(
    page,
    { balanceChf: '50.00' },
    { amount: '80.00' },
  );
  await getRadio(page, 'Transaction Account').click();
  await expect(getPayButton(page)).toBeDisabled();

  await creditTopUp(user, '30.00');

  await expect(getPayButton(page)).toBeEnabled();
});

test('an edit during the confirmation refuses the payment', async ({
  page,
}) => {
  const { user, invoiceId, reference } = await openNewInvoice(page, WITH_BANK, {
    amount: '80.00',
  });
  await getPayButton(page).click();
  await editInvoice(createApiClient(user), invoiceId, { amount: '800.00' });

  await confirmPayment(page);

  await expect(
    page.getByText('This invoice has just been changed.'),
  ).toBeVisible();
  expect(await listBankPayments(reference)).toEqual([]);
});

test('a payment that was confirmed offline is not sent on reconnect', async ({
  page,
}) => {
  const { user, reference } = await openNewInvoice(page, WITH_BANK);
  await getPayButton(page).click();
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await confirmPayment(page);
  await expect(
    page.getByRole('dialog').getByText("You're offline"),
  ).toBeVisible();

  await setDeviceSwitch(page, 'connectivity', 'online');

  // The new balance shows that the app has synchronised since.
  await creditTopUp(user, '1.00');
  await expect(page.getByText('Balance CHF 1.00')).toBeAttached();
  await expectInvoiceStatus(page, 'Open');
  expect(await listBankPayments(reference)).toEqual([]);
});
