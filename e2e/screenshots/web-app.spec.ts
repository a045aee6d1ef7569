import type { Page } from '@playwright/test';
import {
  addMember,
  createApiClient,
  createBusinessAccount,
  createUser,
  type TestAccount,
  type TestUser,
} from '../support/accounts';
import { API_URL } from '../support/addresses';
import { waitForMail, waitForMailCode } from '../support/outgoingMail';
import { test as base } from '../support/screenshots';
import { expect } from '../support/test';

const DESKTOP = { width: 1280, height: 800 };
const LONG_BUSINESS_NAME =
  'Wohnbaugenossenschaft Oberwinterthur-Hegi Liegenschaftenverwaltung';

const test = base.extend<{
  /** Captures the whole page at the phone's width and at a desktop's. */
  capturePage: (name: string) => Promise<void>;
}>({
  capturePage: async ({ page, viewport, captureScreen }, provide) => {
    await provide(async name => {
      const sizes = { desktop: DESKTOP, phone: viewport! };
      for (const [device, size] of Object.entries(sizes)) {
        await page.waitForLoadState();
        await page.setViewportSize(size);
        const pageSize = await page.locator('html').evaluate(root => ({
          width: root.scrollWidth,
          height: root.scrollHeight,
        }));
        expect.soft(pageSize.width, `width of ${name}`).toBe(size.width);
        await page.setViewportSize(pageSize);
        await captureScreen(`web-${device}-${name}`);
      }
    });
  },
});

test.beforeEach(async ({ page, locale }) => {
  await page.goto(`${API_URL}/web/?language=${locale!.slice(0, 2)}`);
});

// The web app's texts are on the server, so these locators do not depend on the language.
async function submitForm(page: Page, values: Record<string, string> = {}) {
  for (const [name, value] of Object.entries(values)) {
    await page.locator(`input[name=${name}]`).fill(value);
  }
  await page.getByRole('main').getByRole('button').first().click();
}

async function followLink(page: Page, pathSuffix: string) {
  await page.locator(`a[href$="${pathSuffix}"]`).click();
}

async function openPlanPage(page: Page, user: TestUser, account: TestAccount) {
  await page.goto(`${API_URL}/web/accounts/${account.accountId}`);
  await submitForm(page, { email: user.email, password: user.password });
  await submitForm(page, { code: await waitForMailCode(user.email) });
}

test('start page and sign-in', async ({ page, capturePage }) => {
  const user = await createUser();
  await capturePage('home');

  await page.goto(`${API_URL}/web/sign-in`);
  await capturePage('sign-in');

  await submitForm(page, { email: user.email, password: user.password });
  await submitForm(page, { code: '0' });
  await capturePage('code-wrong');
});

test('return from a bank', async ({ page, capturePage }) => {
  // Without its Refresh header, the page stays as in a browser that needs a tap to open the app.
  await page.route('**/web/bank-consent?*', async route => {
    const response = await route.fetch();
    await route.fulfill({
      contentType: 'text/html',
      body: await response.text(),
    });
  });
  await page.goto(`${API_URL}/web/bank-consent?state=state&code=code`);
  await capturePage('bank-return');
});

test('upgrade and cancel', async ({ page, capturePage, usesExtremeData }) => {
  const user = await createUser({ name: 'Lena Brändli' });
  const business = await createBusinessAccount(user, {
    name: usesExtremeData ? LONG_BUSINESS_NAME : 'Atelier Lindhorn GmbH',
    starterUploadsUsed: 18,
  });
  await openPlanPage(page, user, business);
  await capturePage('plans');

  await followLink(page, '/upgrade/standard');
  await capturePage('upgrade');

  await submitForm(page);
  await capturePage('plans-upgraded');

  await followLink(page, '/cancel');
  await capturePage('cancel');

  await submitForm(page);
  await capturePage('plans-cancelled');
});

test('plans as a member', async ({ page, capturePage }) => {
  const business = await createBusinessAccount(await createUser());
  const member = await createUser({ hasPrivateAccount: false });
  await addMember(business, member);

  await openPlanPage(page, member, business);
  await capturePage('plans-member');
});

test('links in e-mails', async ({ page, capturePage, locale }) => {
  const owner = await createUser();
  const business = await createBusinessAccount(owner);
  const email = `nadia.${owner.email}`;
  const api = createApiClient(owner, business);
  // The link has the language of the user who invites.
  await api.patch('/me', { language: locale!.slice(0, 2) });
  const { data: member } = await api.post<{ id: string }>('/members', {
    email,
    role: 'member',
  });

  await page.goto((await waitForMail(email)).url!);
  await capturePage('invitation');

  await api.delete(`/members/${member.id}`);
  await page.reload();
  await capturePage('invitation-revoked');

  await page.goto(`${API_URL}/web/open`);
  await capturePage('open-app');
});
