import { expect, test } from '@playwright/test';
import {
  createEmailAddress,
  fillFields,
  getButton,
  getField,
  NEW_PASSWORD,
  openSettingsRow,
  openTab,
  pressRow,
} from '../actions/accounts';
import { renderLetterPdf, sendMail } from '../support/incomingMail';
import { waitForLetterCode, waitForMailCode } from '../support/outgoingMail';

const NAME = 'Ursina Cadonau';
const CREDITOR = 'Alvetta Krankenkasse';

test('a new user receives a bill by e-mail and pays it', async ({ page }) => {
  test.slow();
  const email = createEmailAddress('ursina');

  await test.step('register', async () => {
    await page.goto('/');
    await getButton(page, 'Register').click();
    await fillFields(page, {
      'Full name': NAME,
      'Date of birth': '14.03.1988',
      'Private address in Switzerland': 'Lindmattweg 12',
      Postcode: '8045',
      Town: 'Zürich',
      'E-mail': email,
      Password: NEW_PASSWORD,
    });
    await getButton(page, 'Create account').click();
    await getField(page, '6-digit code').fill(await waitForMailCode(email));
    await pressRow(page, NAME);
  });

  await test.step('receive the bill without a refresh', async () => {
    const postboxEmail = await page
      .getByText(/^ursina\.cadonau\.\w+@/)
      .innerText();
    const content = await renderLetterPdf({
      letter: 'health_premium',
      senderName: CREDITOR,
      amount: '412.30',
    });
    await sendMail({
      to: postboxEmail,
      subject: 'Prämienrechnung',
      attachments: [{ filename: 'rechnung.pdf', content }],
    });
    await expect(page.getByText('Invoice · CHF 412.30')).toBeVisible();
  });

  await test.step("enter the letter's code", async () => {
    await pressRow(page, 'Verify your address');
    await getField(page, '6-digit code').fill(await waitForLetterCode(NAME));
    await getButton(page, 'Done').click();
  });

  await test.step('link a bank', async () => {
    await openSettingsRow(page, 'Bank Accounts');
    await getButton(page, 'Add bank').click();
    await page.getByRole('radio', { name: 'Bank Aarhorn' }).click();
    const consentPage = page.waitForEvent('popup');
    await getButton(page, 'Continue to Bank Aarhorn').click();
    await (await consentPage).getByRole('button', { name: 'Allow' }).click();
    await expect(page.getByText('Bank Aarhorn is connected')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('pay', async () => {
    await openTab(page, 'Invoices');
    await pressRow(page, CREDITOR);
    await getButton(page, 'Pay CHF 412.30').click();
    await getButton(page, 'Confirm and pay').click();

    await expect(
      page
        .getByText('Scheduled', { exact: true })
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
    await getButton(page, 'Back').click();
    await openTab(page, 'Paid');
    await expect(page.getByRole('button', { name: CREDITOR })).toBeVisible({
      timeout: 60_000,
    });
  });
});
