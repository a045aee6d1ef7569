import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { CREDITOR_NAME } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { ROUTE_HANDLERS, test as base } from './commonFixtures';
import { interceptApi } from './documentFixtures';

interface RequestStateFixtures {
  /** Captures the loading, timeout, failed and offline states that `openScreen` leads to. */
  captureRequestStates(
    name: string,
    pathPattern: RegExp,
    openScreen: () => Promise<void>,
  ): Promise<void>;
  /** Signs in as a new user and opens the Settings row whose name contains `title`. */
  openAsNewUser(title: string): Promise<void>;
}

const test = base.extend<RequestStateFixtures>({
  captureRequestStates: ({ page, t, captureRequestState }, provide) =>
    provide(async (name, pathPattern, openScreen) => {
      await interceptApi(page, pathPattern, ROUTE_HANDLERS.loading);
      await openScreen();
      await captureRequestState(name, 'loading');
      await captureRequestState(name, 'timeout');

      await interceptApi(page, pathPattern, ROUTE_HANDLERS.failed);
      await getButton(page, t('common.tryAgain')).click();
      await captureRequestState(name, 'failed');

      await setDeviceSwitch(page, 'connectivity', 'offline');
      await getButton(page, t('common.tryAgain')).click();
      await captureRequestState(name, 'offline');
    }),
  openAsNewUser: ({ page, t }, provide) =>
    provide(async title => {
      await openSignedIn(page, await createUser());
      await openTab(page, t('common.tabs.settings'));
      await getRow(page, title).click();
    }),
});

test('Invoices', async ({ page, t, captureRequestStates }) => {
  await captureRequestStates('invoices-list', /^\/invoices/, async () => {
    await openSignedIn(page, await createUser());
    await openTab(page, t('common.tabs.invoices'));
  });
});

test('Invoice Detail', async ({ page, t, captureRequestStates }) => {
  const user = await createUser();
  await deliverLetter(user, { senderName: CREDITOR_NAME });

  await captureRequestStates(
    'invoice-detail',
    /^\/invoices\/(?!summary)/,
    async () => {
      await openSignedIn(page, user);
      await openTab(page, t('common.tabs.invoices'));
      await getRow(page, CREDITOR_NAME).click();
    },
  );
});

test('Bank Accounts', async ({ t, openAsNewUser, captureRequestStates }) => {
  await captureRequestStates('banking-accounts', /^\/bank-accounts$/, () =>
    openAsNewUser(t('banking.accounts.title')),
  );
});

test('Add bank', async ({ page, t, openAsNewUser, captureRequestStates }) => {
  await captureRequestStates('banking-add', /^\/banks$/, async () => {
    await openAsNewUser(t('banking.accounts.title'));
    await getButton(page, t('banking.addBank.title')).click();
  });
});

test('Transaction Account', async ({
  t,
  openAsNewUser,
  captureRequestStates,
}) => {
  await captureRequestStates('banking-movements', /\/movements$/, () =>
    openAsNewUser(t('banking.transactionAccount.title')),
  );
});

test('top-up sheet', async ({
  page,
  t,
  openAsNewUser,
  captureRequestStates,
}) => {
  await captureRequestStates(
    'banking-top-up',
    /\/top-up-instructions$/,
    async () => {
      await openAsNewUser(t('banking.transactionAccount.title'));
      await getButton(page, t('banking.transactionAccount.topUp')).click();
    },
  );
});
