import { expect, type Page, type Route } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setDeviceSwitch } from '../actions/device';
import { getButton } from '../actions/accounts';
import { getRow } from '../actions/documents';
import { createUser, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { interceptApi, test } from './documentFixtures';

const LIST_PATHS = /^\/(documents|tags|partners)$/;
const DETAIL_PATH = /^\/documents\/[\da-f-]{36}$/;

const RESPONSES = {
  loading: () => {},
  failed: (route: Route) => route.fulfill({ status: 500 }),
  forbidden: (route: Route) =>
    route.fulfill({
      status: 403,
      json: { code: 'role_forbidden', message: '', fields: {} },
    }),
};

async function visitLists(
  page: Page,
  t: TFunction,
  onVisit: (listName: string) => Promise<void>,
) {
  await onVisit('postbox');
  await page.getByRole('tab', { name: t('common.tabs.archive') }).click();
  await onVisit('archive');
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  const rowTitles = {
    partners: t('partners.title'),
    tags: t('archive.tags.title'),
    trash: t('archive.trash.title'),
  };
  for (const [listName, rowTitle] of Object.entries(rowTitles)) {
    await getRow(page, rowTitle).click();
    await onVisit(listName);
    await getButton(page, t('common.back')).click();
  }
}

function waitForState(
  page: Page,
  t: TFunction,
  state: keyof typeof RESPONSES | 'timeout' | 'offline',
) {
  const marker =
    state === 'loading'
      ? page.getByRole('progressbar', { name: t('ui.loading') })
      : page.getByRole('heading', { name: t(`ui.errorTitles.${state}`) });
  return expect(marker).toBeVisible({ timeout: 30_000 });
}

test('empty lists', async ({ page, t, captureLoaded }) => {
  await openSignedIn(page, await createUser({ name: 'Lena Brändli' }));

  await visitLists(page, t, listName => captureLoaded(`${listName}-empty`));
});

for (const state of ['loading', 'failed', 'forbidden'] as const) {
  test(`${state} lists`, async ({ page, t, captureScreen }) => {
    await interceptApi(page, LIST_PATHS, RESPONSES[state]);
    await openSignedIn(page, await createUser());
    await page.getByRole('tablist').waitFor();

    await visitLists(page, t, async listName => {
      await waitForState(page, t, state);
      await captureScreen(`${listName}-${state}`);
    });
  });
}

test('document that does not load', async ({ page, t, captureScreen }) => {
  const user = await createUser();
  const { title } = await deliverLetter(user);
  await interceptApi(page, DETAIL_PATH, RESPONSES.loading);
  await openSignedIn(page, user);

  await getRow(page, title).click();
  await captureScreen('document-loading');
  await waitForState(page, t, 'timeout');
  await captureScreen('document-timeout');
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('common.tryAgain')).click();
  await waitForState(page, t, 'offline');
  await captureScreen('document-offline');
});

test('document without pages', async ({ page, captureLoaded }) => {
  const user = await createUser();
  const { title } = await deliverLetter(user, { letter: 'pension' });

  for (const extractionStatus of ['pending', 'password_protected', 'damaged']) {
    await interceptApi(page, DETAIL_PATH, async route => {
      const document = await (await route.fetch()).json();
      const skippedAttachmentNames =
        extractionStatus === 'damaged'
          ? ['Reglement.zip', 'Animation.gif']
          : [];
      await route.fulfill({
        json: {
          ...document,
          extractionStatus,
          hasViewerPdf: false,
          skippedAttachmentNames,
        },
      });
    });
    await openSignedIn(page, user);
    await getRow(page, title).click();
    await captureLoaded(`document-${extractionStatus.replace('_', '-')}`);
  }
});
