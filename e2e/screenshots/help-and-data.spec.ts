import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { test } from './commonFixtures';

test('help and the download', async ({ page, t, captureWithText }) => {
  const user = await createUser();
  await deliverLetter(user, {});
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.settings'));
  await captureWithText('settings-help', t('legal.pages.privacy'));

  await getRow(page, t('legal.download.title')).click();
  await captureWithText(
    'settings-download',
    t('archive.documentCount', { count: 1 }),
  );
});

test('terms at registration', async ({ page, t, captureWithText }) => {
  await page.goto('/');
  await getButton(page, t('auth.register.title')).click();

  await captureWithText('register-terms', t('legal.pages.help'));
});
