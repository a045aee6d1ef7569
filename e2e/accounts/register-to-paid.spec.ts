import { createEmailAddress, NEW_PASSWORD } from '../actions/accounts';
import { fillFields } from '../actions/forms';
import { openSettingsRow, openTab } from '../actions/navigation';
import { answerConsentPage } from '../actions/payments';
import { renderLetterPdf, sendMail } from '../support/incomingMail';
import { getButton, getField, getRadio, getRow } from '../support/locators';
import { waitForLetterCode, waitForMailCode } from '../support/outgoingMail';
import { expect, test } from '../support/test';

const NAME = 'Ursina Cadonau';
const CREDITOR = 'Alvetta Krankenkasse';

test('a new user receives a bill by e-mail and pays it', async ({ page }) => {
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
    await getRow(page, NAME).click();
  });

  await test.step('receive the bill without a refresh', async () => {
    const postboxEmail = await page
      .getByText(/^ursina\.cadonau\.\w+@/)
      .textContent();
    const content = await renderLetterPdf({
      letter: 'health_premium',
      senderName: CREDITOR,
      amount: '412.30',
    });
    await sendMail({
      to: postboxEmail!,
      subject: 'Prämienrechnung',
      attachments: [{ filename: 'rechnung.pdf', content }],
    });
    await expect(page.getByText('Invoice · CHF 412.30')).toBeVisible();
  });

  await test.step("enter the letter's code", async () => {
    await getRow(page, 'Verify your address').click();
    await getField(page, '6-digit code').fill(await waitForLetterCode(NAME));
    await getButton(page, 'Done').click();
  });

  await test.step('link a bank', async () => {
    await openSettingsRow(page, 'Bank Accounts');
    await getButton(page, 'Add bank').click();
    await getRadio(page, 'Bank Aarhorn').click();
    await answerConsentPage(
      getButton(page, 'Continue to Bank Aarhorn'),
      'allow',
    );
    await expect(page.getByText('Bank Aarhorn is connected')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('pay', async () => {
    await openTab(page, 'Invoices');
    await getRow(page, CREDITOR).click();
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
    await expect(getRow(page, CREDITOR)).toBeVisible({
      timeout: 60_000,
    });
  });
});
