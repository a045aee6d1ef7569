import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { fulfillAsApi } from '../support/apiResponses';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow } from '../support/locators';
import { ROUTE_HANDLERS } from './commonFixtures';
import { interceptApi, test } from './documentFixtures';

const LIST_PATHS = /^\/(documents|tags|partners)$/;
const DETAIL_PATH = /^\/documents\/[\da-f-]{36}$/;

async function visitLists(
  page: Page,
  t: TFunction,
  onVisit: (listName: string) => Promise<void>,
) {
  await onVisit('postbox');
  await openTab(page, t('common.tabs.archive'));
  await onVisit('archive');
  await openTab(page, t('common.tabs.settings'));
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

test('empty lists', async ({ page, t, captureLoaded }) => {
  await openSignedIn(page, await createUser({ name: 'Lena Brändli' }));

  await visitLists(page, t, listName => captureLoaded(`${listName}-empty`));
});

for (const state of ['loading', 'failed', 'forbidden'] as const) {
  test(`${state} lists`, async ({ page, t, captureRequestState }) => {
    await interceptApi(page, LIST_PATHS, ROUTE_HANDLERS[state]);
    await openSignedIn(page, await createUser());
    await page.getByRole('tablist').waitFor();

    await visitLists(page, t, listName => captureRequestState(listName, state));
  });
}

test('document that does not load', async ({
  page,
  t,
  captureRequestState,
}) => {
  const user = await createUser();
  const { title } = await deliverLetter(user);
  await interceptApi(page, DETAIL_PATH, ROUTE_HANDLERS.loading);
  await openSignedIn(page, user);

  await getRow(page, title).click();
  await captureRequestState('document', 'loading');
  await captureRequestState('document', 'timeout');
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('common.tryAgain')).click();
  await captureRequestState('document', 'offline');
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
      await fulfillAsApi(route, {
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
