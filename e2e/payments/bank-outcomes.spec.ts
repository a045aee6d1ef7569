import { openSettingsRow } from '../actions/navigation';
import {
  answerConsentPage,
  expectInvoiceStatus,
  openNewInvoice,
  payInvoice,
} from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { setBankBehavior } from '../support/bank';
import { getButton, getRadio } from '../support/locators';
import { expect, test } from '../support/test';

test('a payment with an unknown outcome is recorded as paid', async ({
  page,
}) => {
  const { reference } = await openNewInvoice(page, { bankIds: ['aarhorn'] });
  await setBankBehavior(reference, 'lose_response');
  await payInvoice(page);

  await getButton(page, 'Record the outcome').click();
  await getRadio(page, 'The amount was debited').click();
  await getButton(page, 'Save').click();

  await expectInvoiceStatus(page, 'Paid');
});

test('one of the accounts of a consent is linked', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await openSettingsRow(page, 'Bank Accounts');
  await getButton(page, 'Add bank').click();
  await getRadio(page, 'Firnbank').click();
  await answerConsentPage(
    getButton(page, 'Continue to Firnbank'),
    'allow',
    'all',
  );

  await page.getByRole('checkbox', { name: /Savings account/ }).click();
  await getButton(page, 'Link 1 account').click();

  await expect(page.getByText(/^CH•• ••••/)).toHaveText('CH•• •••• 3951');
});
