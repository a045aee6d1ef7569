import { setDeviceSwitch } from '../actions/device';
import { CREDITOR_NAME } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { ROUTE_HANDLERS } from './commonFixtures';
import { interceptApi } from './documentFixtures';
import { test as base } from './paymentFixtures';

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
  captureRequestStates: (
    { page, t, clickButton, captureRequestState },
    provide,
  ) =>
    provide(async (name, pathPattern, openScreen) => {
      await interceptApi(page, pathPattern, ROUTE_HANDLERS.loading);
      await openScreen();
      await captureRequestState(name, 'loading');
      await captureRequestState(name, 'timeout');

      await interceptApi(page, pathPattern, ROUTE_HANDLERS.failed);
      await clickButton(t('common.tryAgain'));
      await captureRequestState(name, 'failed');

      await setDeviceSwitch(page, 'connectivity', 'offline');
      await clickButton(t('common.tryAgain'));
      await captureRequestState(name, 'offline');
    }),
  openAsNewUser: ({ page, t, clickButton, clickTab }, provide) =>
    provide(async title => {
      await openSignedIn(page, await createUser());
      await clickTab(t('common.tabs.settings'));
      await clickButton(new RegExp(title));
    }),
});

test('Invoices', async ({ page, t, clickTab, captureRequestStates }) => {
  await captureRequestStates('invoices-list', /^\/invoices/, async () => {
    await openSignedIn(page, await createUser());
    await clickTab(t('common.tabs.invoices'));
  });
});

test('Invoice Detail', async ({
  page,
  t,
  clickButton,
  clickTab,
  captureRequestStates,
}) => {
  const user = await createUser();
  await deliverLetter(user, { senderName: CREDITOR_NAME });

  await captureRequestStates(
    'invoice-detail',
    /^\/invoices\/(?!summary)/,
    async () => {
      await openSignedIn(page, user);
      await clickTab(t('common.tabs.invoices'));
      await clickButton(new RegExp(CREDITOR_NAME));
    },
  );
});

test('Bank Accounts', async ({ t, openAsNewUser, captureRequestStates }) => {
  await captureRequestStates('banking-accounts', /^\/bank-accounts$/, () =>
    openAsNewUser(t('banking.accounts.title')),
  );
});

test('Add bank', async ({
  t,
  clickButton,
  openAsNewUser,
  captureRequestStates,
}) => {
  await captureRequestStates('banking-add', /^\/banks$/, async () => {
    await openAsNewUser(t('banking.accounts.title'));
    await clickButton(t('banking.addBank.title'));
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
  t,
  clickButton,
  openAsNewUser,
  captureRequestStates,
}) => {
  await captureRequestStates(
    'banking-top-up',
    /\/top-up-instructions$/,
    async () => {
      await openAsNewUser(t('banking.transactionAccount.title'));
      await clickButton(t('banking.transactionAccount.topUp'));
    },
  );
});
