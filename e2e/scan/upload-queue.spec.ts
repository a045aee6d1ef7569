import { setDeviceSwitch } from '../actions/device';
import { listDocuments, queueScan } from '../actions/scan';
import {
  createUser,
  openSignedIn,
  runOperatorCommand,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { fulfillAsApi } from '../support/apiResponses';
import { deliverLetter } from '../support/incomingMail';
import { getHeading } from '../support/locators';
import { expect, test } from '../support/test';

test('a scan whose response is lost is stored once, even as the last starter upload', async ({
  page,
}) => {
  const user = await createUser({ plan: 'starter', starterUploadsUsed: 24 });
  await openSignedIn(page, user);
  await queueScan(page, 'Tax letter');
  await page.route(
    `${API_URL}/documents`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  const retryResponse = page.waitForResponse(`${API_URL}/documents`);
  await setDeviceSwitch(page, 'connectivity', 'online');

  expect((await retryResponse).status()).toBe(201);
  expect(await listDocuments(user)).toMatchObject([{ title: 'Tax letter' }]);
});

test('a scan that the allowance refuses is kept and sent after an upgrade', async ({
  page,
}) => {
  const user = await createUser({ plan: 'starter', starterUploadsUsed: 24 });
  await openSignedIn(page, user);
  await queueScan(page, 'Tax letter');
  await deliverLetter(user, { subject: 'Last free upload' });
  await setDeviceSwitch(page, 'connectivity', 'online');
  await expect(page.getByRole('group', { name: 'Tax letter' })).toContainText(
    'Starter allowance used — upgrade in the web app',
  );

  await runOperatorCommand(
    'subscriptions',
    'set-plan',
    user.accountId,
    'standard',
  );

  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([{ title: 'Tax letter' }, { title: 'Last free upload' }]);
});

test('a scan that an outdated app cannot send arrives after the update', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);
  await queueScan(page, 'Tax letter');
  await page.route(`${API_URL}/documents`, route =>
    fulfillAsApi(route, { status: 503, json: { code: 'app_update_required' } }),
  );
  await setDeviceSwitch(page, 'connectivity', 'online');
  await expect(getHeading(page, 'Please update Couvert')).toBeVisible();

  await page.unroute(`${API_URL}/documents`);
  await page.reload();

  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([{ title: 'Tax letter' }]);
});

const PROXY_RESPONSES = {
  'an HTML page': { contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' },
  'a redirect': { status: 302, headers: { location: `${API_URL}/documents` } },
  'its own 401': { status: 401, json: { code: 'unauthenticated' } },
};

for (const [description, response] of Object.entries(PROXY_RESPONSES)) {
  test(`a scan arrives after a proxy has answered with ${description}`, async ({
    page,
  }) => {
    const user = await createUser();
    await openSignedIn(page, user);
    await queueScan(page, 'Tax letter');
    await page.route(`${API_URL}/documents`, route => route.fulfill(response), {
      times: 1,
    });

    await setDeviceSwitch(page, 'connectivity', 'online');

    await expect
      .poll(() => listDocuments(user))
      .toMatchObject([{ title: 'Tax letter' }]);
  });
}
