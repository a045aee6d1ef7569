import { getPayButton, openNewInvoice } from '../actions/payments';
import { createApiClient } from '../support/accounts';
import { expect, test } from '../support/test';

test('Pay shows an error on an IBAN with a wrong checksum and creates no payment', async ({
  page,
}) => {
  const { user, invoiceId } = await openNewInvoice(
    page,
    { bankIds: ['aarhorn'] },
    { details: { iban: 'CH4431999123000889013' } },
  );

  await getPayButton(page).click();

  await expect(page.getByText('This IBAN is not valid.')).toBeVisible();
  await expect(page.getByLabel('IBAN / QR-IBAN')).toBeFocused();
  const { data } = await createApiClient(user).get(`/invoices/${invoiceId}`);
  expect(data).toMatchObject({ invoice: { status: 'open' }, payment: null });
});
