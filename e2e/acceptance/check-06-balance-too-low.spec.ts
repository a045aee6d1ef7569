import { expect, test } from '@playwright/test';

import { getPayButton, openNewInvoice } from '../actions/payments';

test('a balance of CHF 50 disables Pay for CHF 80 and shows the top-up hint', async ({
  page,
}) => {
  await openNewInvoice(
    page,
    { balanceChf: '50.00', bankIds: ['aarhorn'] },
    { amount: '80.00' },
  );
  await expect(getPayButton(page)).toBeEnabled();

  await page.getByRole('radio', { name: 'Transaction Account' }).click();

  await expect(getPayButton(page)).toBeDisabled();
  await page.getByRole('button', { name: 'Balance too low — top up' }).click();
  await expect(page.getByText('Your personal reference')).toBeVisible();
});
