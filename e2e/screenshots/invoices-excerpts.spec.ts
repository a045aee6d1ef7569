import { openTab } from '../actions/navigation';
import { CREDITOR_NAME } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getRow } from '../support/locators';
import { ROUTE_HANDLERS, test } from './commonFixtures';

const EXCERPT_URL = /\/excerpt\?/;

test('page excerpts', async ({ page, t, captureWithText }) => {
  const user = await createUser();
  await deliverLetter(user, { senderName: CREDITOR_NAME, hasQrCode: false });
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();
  await page.getByTestId('page-excerpt').nth(2).waitFor();

  await captureWithText('invoice-excerpts', t('invoices.form.checkTitle'));
  await captureWithText(
    'invoice-excerpts-address',
    t('invoices.form.countryHint'),
  );
});

for (const state of ['loading', 'failed'] as const) {
  test(`page excerpts: ${state}`, async ({ page, t, captureWithText }) => {
    const user = await createUser();
    await deliverLetter(user, { senderName: CREDITOR_NAME, hasQrCode: false });
    await page.route(EXCERPT_URL, ROUTE_HANDLERS[state]);
    await openSignedIn(page, user);
    await openTab(page, t('common.tabs.invoices'));
    await getRow(page, CREDITOR_NAME).click();

    await captureWithText(
      `invoice-excerpts-${state}`,
      t('invoices.form.checkTitle'),
    );
  });
}

test('the details of a bill', async ({ page, t, captureWithText }) => {
  const user = await createUser();
  await deliverLetter(user, { senderName: CREDITOR_NAME });
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();

  await captureWithText('invoice-bill-details', t('bills.details.debtor'));
});
