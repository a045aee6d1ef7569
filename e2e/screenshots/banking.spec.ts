import { openTab } from '../actions/navigation';
import { answerConsentPage } from '../actions/payments';
import { createUser, openSignedIn } from '../support/accounts';
import { creditTopUp, expireConsent } from '../support/bank';
import { getButton, getRadio, getRow } from '../support/locators';
import { test } from './commonFixtures';
import { MAX_AMOUNT } from './extremeData';

test('bank accounts and the transaction account', async ({
  page,
  t,
  usesExtremeData,
  captureWithText,
}) => {
  test.slow();
  const user = await createUser({ hasSampleMail: true, bankIds: ['lindtal'] });
  await expireConsent(user, 'lindtal');
  await creditTopUp(user, usesExtremeData ? MAX_AMOUNT : '300.00');
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.settings'));

  await getRow(page, t('banking.accounts.title')).click();
  await captureWithText(
    'banking-accounts',
    t('banking.accounts.reconnectHint'),
  );
  await getButton(
    page,
    t('banking.accounts.menu', { bankName: 'Bank Aarhorn' }),
  ).click();
  await captureWithText('banking-menu', t('banking.accounts.renew'));
  await getButton(page, t('common.remove')).click();
  await getButton(page, t('banking.removal.confirm')).click();
  await captureWithText(
    'banking-remove-refused',
    t('errors.codes.bank_account_in_use'),
  );
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('banking.addBank.title')).click();
  await getRadio(page, 'Firnbank').click();
  await captureWithText('banking-add', t('banking.addBank.nextBody'));
  await answerConsentPage(getButton(page, /Firnbank/), 'decline');
  await captureWithText(
    'banking-consent-declined',
    t('banking.consent.declined'),
  );
  await getButton(page, t('common.back')).click();
  await page.getByRole('searchbox').fill('zzz');
  await captureWithText(
    'banking-add-no-match',
    t('banking.addBank.noMatchTitle'),
  );
  await getButton(page, t('common.back')).click();

  await getRow(page, t('banking.transactionAccount.title')).click();
  await captureWithText(
    'banking-movements',
    t('banking.transactionAccount.availableBalance'),
  );
  await getButton(page, t('banking.transactionAccount.topUp')).click();
  await captureWithText('banking-top-up', t('banking.topUp.qrHint'));
});

test('a new account with an unverified address', async ({
  page,
  t,
  captureWithText,
}) => {
  await openSignedIn(page, await createUser({ isAddressVerified: false }));
  await openTab(page, t('common.tabs.settings'));

  await getRow(page, t('banking.accounts.title')).click();
  await captureWithText('banking-empty', t('banking.accounts.emptyTitle'));
  await getButton(page, t('banking.addBank.title')).click();
  await captureWithText(
    'banking-address-required',
    t('banking.addressRequired'),
  );
  await getButton(page, t('common.back')).click();
  await getRow(page, t('banking.transactionAccount.title')).click();
  await captureWithText(
    'banking-movements-empty',
    t('banking.transactionAccount.emptyTitle'),
  );
});
