import { openTab } from '../actions/navigation';
import { CREDITOR_NAME } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fulfillAsApi } from '../support/apiResponses';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { test } from './commonFixtures';

test('a disabled transaction account with a balance', async ({
  page,
  t,
  captureWithText,
}) => {
  const user = await createUser({ balanceChf: '50.00' });
  await deliverLetter(user, { senderName: CREDITOR_NAME });
  await page.route(`${API_URL}/accounts`, async route => {
    const [account] = (await (await route.fetch()).json()).items;
    await fulfillAsApi(route, {
      json: { items: [{ ...account, isTransactionAccountEnabled: false }] },
    });
  });
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('banking.transactionAccount.title')).click();
  await captureWithText('banking-disabled', t('banking.discontinued.title'));
  await getButton(page, t('common.back')).click();

  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, CREDITOR_NAME).click();
  await captureWithText('invoice-no-source', t('banking.accounts.emptyTitle'));
});
