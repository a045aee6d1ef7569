import {
  expectInvoiceStatus,
  openNewInvoice,
  ORDINARY_IBAN,
  payInvoice,
} from '../actions/payments';
import { createApiClient } from '../support/accounts';
import { expect, test } from '../support/test';

test("a rejected payment is Failed and shows the bank's message", async ({
  page,
}) => {
  const { user, invoiceId } = await openNewInvoice(
    page,
    { bankIds: ['aarhorn'] },
    { details: { iban: ORDINARY_IBAN, reference: 'REJECT' } },
  );

  await payInvoice(page);

  await expectInvoiceStatus(page, 'Failed');
  const { data } = await createApiClient(user).get(`/invoices/${invoiceId}`);
  await expect(page.getByText('Message from Bank Aarhorn')).toBeVisible();
  await expect(page.getByText(data.payment.bankMessage)).toBeVisible();
});
