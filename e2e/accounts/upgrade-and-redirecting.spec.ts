import { fillFields } from '../actions/forms';
import { openSettingsRow, openTab } from '../actions/navigation';
import {
  createUser,
  openSignedIn,
  runOperatorCommand,
} from '../support/accounts';
import {
  renderLetterPdf,
  sendFromScanningCentre,
} from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { waitForMailCode } from '../support/outgoingMail';
import { expect, test } from '../support/test';

test('after an upgrade and the activation of redirecting, a paper letter arrives', async ({
  page,
}) => {
  const user = await createUser();
  const redirectingRow = getRow(page, 'Mail redirecting');
  await openSignedIn(page, user);

  await test.step('upgrade in the web app, which Open app signs out of', async () => {
    const popup = page.waitForEvent('popup');
    await openSettingsRow(page, 'Upgrade in the web app');
    const webApp = await popup;
    await fillFields(webApp, { 'E-mail': user.email, Password: user.password });
    await getButton(webApp, 'Sign in').click();
    await fillFields(webApp, {
      'Sign-in code': await waitForMailCode(user.email),
    });
    await getButton(webApp, 'Confirm').click();
    await webApp.getByRole('link', { name: 'Upgrade to Standard' }).click();
    await getButton(webApp, /^Upgrade for CHF/).click();
    await expect(webApp.getByText('Your new plan is active.')).toBeVisible();

    const planPageUrl = webApp.url();
    // The preview closes the browser tab that opens one of the app's links.
    const returnToApp = webApp.waitForEvent('close');
    await webApp.getByRole('link', { name: 'Open app' }).click();
    await returnToApp;
    expect((await page.request.get(planPageUrl)).url()).toContain('/sign-in');
  });

  await test.step('activate redirecting on the phone', async () => {
    await expect(page.getByText('Standard', { exact: true })).toBeVisible();
    await getButton(page, 'Activate').click();
    await getButton(page, 'Activate redirecting').click();
    await expect(redirectingRow).toContainText('Requested');
    await runOperatorCommand(
      'accounts',
      'activate-redirecting',
      user.accountId,
    );
    await expect(redirectingRow).toContainText('Active');
  });

  await test.step('receive a letter from the scanning centre', async () => {
    await openTab(page, 'Postbox');
    await sendFromScanningCentre(
      user.redirectCode,
      await renderLetterPdf({ letter: 'tax_return' }),
      { title: 'Steuererklärung' },
    );
    await expect(getRow(page, 'Steuererklärung')).toBeVisible();
  });
});
