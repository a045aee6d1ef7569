import { answerConsentPage } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { creditTopUp, expireConsent } from '../support/bank';
import { MAX_AMOUNT, test } from './paymentFixtures';

test('bank accounts and the transaction account', async ({
  page,
  t,
  usesExtremeData,
  clickButton,
  clickTab,
  captureWithText,
}) => {
  test.slow();
  const user = await createUser({ hasSampleMail: true, bankIds: ['lindtal'] });
  await expireConsent(user, 'lindtal');
  await creditTopUp(user, usesExtremeData ? MAX_AMOUNT : '300.00');
  await openSignedIn(page, user);
  await clickTab(t('common.tabs.settings'));

  await clickButton(new RegExp(t('banking.accounts.title')));
  await captureWithText(
    'banking-accounts',
    t('banking.accounts.reconnectHint'),
  );
  await clickButton(t('banking.accounts.menu', { bankName: 'Bank Aarhorn' }));
  await captureWithText('banking-menu', t('banking.accounts.renew'));
  await clickButton(t('common.remove'));
  await clickButton(t('banking.removal.confirm'));
  await captureWithText(
    'banking-remove-refused',
    t('errors.codes.bank_account_in_use'),
  );
  await clickButton(t('common.cancel'));

  await clickButton(t('banking.addBank.title'));
  await page.getByRole('radio', { name: 'Firnbank' }).click();
  await captureWithText('banking-add', t('banking.addBank.nextBody'));
  await answerConsentPage(
    page.getByRole('button', { name: 'Firnbank' }),
    'decline',
  );
  await captureWithText(
    'banking-consent-declined',
    t('banking.consent.declined'),
  );
  await clickButton(t('common.back'));
  await page.getByRole('searchbox').fill('zzz');
  await captureWithText(
    'banking-add-no-match',
    t('banking.addBank.noMatchTitle'),
  );
  await clickButton(t('common.back'));

  await clickButton(new RegExp(t('banking.transactionAccount.title')));
  await captureWithText(
    'banking-movements',
    t('banking.transactionAccount.availableBalance'),
  );
  await clickButton(t('banking.transactionAccount.topUp'));
  await captureWithText('banking-top-up', t('banking.topUp.qrHint'));
});

test('a new account with an unverified address', async ({
  page,
  t,
  clickButton,
  clickTab,
  captureWithText,
}) => {
  await openSignedIn(page, await createUser({ isAddressVerified: false }));
  await clickTab(t('common.tabs.settings'));

  await clickButton(new RegExp(t('banking.accounts.title')));
  await captureWithText('banking-empty', t('banking.accounts.emptyTitle'));
  await clickButton(t('banking.addBank.title'));
  await captureWithText(
    'banking-address-required',
    t('banking.addressRequired'),
  );
  await clickButton(t('common.back'));
  await clickButton(new RegExp(t('banking.transactionAccount.title')));
  await captureWithText(
    'banking-movements-empty',
    t('banking.transactionAccount.emptyTitle'),
  );
});
