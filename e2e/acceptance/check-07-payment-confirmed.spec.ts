import {
  expectInvoiceStatus,
  openNewInvoice,
  payInvoice,
} from '../actions/payments';
import { listBankPayments } from '../support/bank';
import { expect, test } from '../support/test';

test('a payment from a linked bank is Scheduled, then Paid', async ({
  page,
}) => {
  const { iban, reference } = await openNewInvoice(
    page,
    { bankIds: ['aarhorn'] },
    { amount: '120.00' },
  );

  await payInvoice(page);

  await expectInvoiceStatus(page, 'Scheduled');
  await expectInvoiceStatus(page, 'Paid');
  expect(await listBankPayments(reference)).toMatchObject([
    { iban, amount: '120.00' },
  ]);
});
