import { getPayButton, openNewInvoice } from '../actions/payments';
import { getButton, getRadio } from '../support/locators';
import { expect, test } from '../support/test';

test('a balance of CHF 50 disables Pay for CHF 80 and shows the top-up hint', async ({
  page,
}) => {
  await openNewInvoice(
    page,
    { balanceChf: '50.00', bankIds: ['aarhorn'] },
    { amount: '80.00' },
  );
  await expect(getPayButton(page)).toBeEnabled();

  await getRadio(page, 'Transaction Account').click();

  await expect(getPayButton(page)).toBeDisabled();
  await getButton(page, 'Balance too low — top up').click();
  await expect(page.getByText('Your personal reference')).toBeVisible();
});
