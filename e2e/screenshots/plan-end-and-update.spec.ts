import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { fulfillAsApi } from '../support/apiResponses';
import { test } from './commonFixtures';

test('a plan that ends', async ({ page, t, captureWithText }) => {
  await page.route('**/accounts', async route => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items[0], {
      plan: 'premium',
      planEnd: { lastDay: '2027-04-09', cause: 'unpaid_bill' },
    });
    await route.fulfill({ response, json });
  });
  await openSignedIn(page, await createUser());

  await openTab(page, t('common.tabs.settings'));

  await captureWithText('settings-plan-end', t('settings.plan.storage'));
});

test('an outdated app', async ({ page, t, captureWithText }) => {
  await page.route('**/accounts', route =>
    fulfillAsApi(route, { status: 503, json: { code: 'app_update_required' } }),
  );

  await openSignedIn(page, await createUser());

  await captureWithText('update-required', t('common.updateRequired.title'));
});
