import { expect } from '@playwright/test';
import { setDeviceSwitch } from '../actions/device';
import {
  mailLockedBill,
  mailStack,
  moveRemindersToToday,
} from '../actions/pages';
import {
  addMember,
  createApiClient,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { fulfillAsApi } from '../support/apiResponses';
import { deliverLetter } from '../support/incomingMail';
import {
  getButton,
  getCheckbox,
  getField,
  getRadio,
  getRow,
  getSheet,
} from '../support/locators';
import { ROUTE_HANDLERS } from './commonFixtures';
import { interceptApi, test } from './documentFixtures';

test('reminders and filters', async ({ page, t, captureLoaded }) => {
  const user = await createUser({ name: 'Lena Brändli' });
  await addMember(user, await createUser());
  const { title } = await deliverLetter(user, { letter: 'residence_form' });
  await openSignedIn(page, user);

  await getRow(page, title).click();
  await getRow(page, t('reminders.remindMe')).click();
  await captureLoaded('reminder-sheet');
  await getRadio(page, t('reminders.choices.custom')).click();
  await page.locator('input[type=date]').fill('2099-09-15');
  await getButton(page, t('common.done')).click();
  await getField(page, t('reminders.note')).fill('Formular unterschreiben');
  await getButton(
    page,
    t('reminders.remindMeOn', { date: '15.09.2099' }),
  ).click();
  await expect(getSheet(page)).toBeHidden();
  await getButton(page, t('reminders.remove')).scrollIntoViewIfNeeded();
  await captureLoaded('reminder-on-document');
  await getButton(page, t('common.back')).click();

  for (const filter of ['unread', 'assigned', 'reminders'] as const) {
    await getCheckbox(page, t(`reminders.filters.${filter}`)).click();
    await captureLoaded(`postbox-filter-${filter}`);
  }
  await moveRemindersToToday(user);
  await getRow(page, 'Formular unterschreiben').waitFor();
  await captureLoaded('postbox-reminder-due');
});

test('edit pages', async ({ page, t, captureLoaded }) => {
  const user = await createUser();
  await mailStack(user, 'Papierstapel', [
    { letter: 'household_policy' },
    { letter: 'tax_return' },
    { letter: 'rental_agreement' },
  ]);
  await openSignedIn(page, user);
  await getRow(page, t('postbox.pageCount', { count: 6 })).click();

  await getButton(page, t('postbox.actions.more')).click();
  await getButton(getSheet(page), t('editPages.title')).click();
  await getButton(page, t('editPages.rotatePage', { number: 2 })).click();
  await captureLoaded('edit-pages');
  await getButton(page, t('editPages.splitAfter', { number: 2 })).click();
  await captureLoaded('edit-pages-split');
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('editPages.save', { count: 2 })).click();
  await page.getByRole('alert').waitFor();
  await captureLoaded('edit-pages-offline');
});

test('edit pages without previews', async ({ page, t, captureScreen }) => {
  const user = await createUser();
  const { documentId, title } = await deliverLetter(user, {
    letter: 'household_policy',
  });
  await interceptApi(page, /\/pages\/1\/thumbnail$/, ROUTE_HANDLERS.loading);
  await interceptApi(page, /\/pages\/2\/thumbnail$/, ROUTE_HANDLERS.forbidden);
  await openSignedIn(page, user);
  await getRow(page, title).click();

  await getButton(page, t('postbox.actions.more')).click();
  await getButton(getSheet(page), t('editPages.title')).click();
  await getButton(page, t('editPages.reloadPage', { number: 2 })).waitFor();
  await captureScreen('edit-pages-loading');

  await interceptApi(
    page,
    new RegExp(`/documents/${documentId}$`),
    async route => {
      const document = await (await route.fetch()).json();
      await fulfillAsApi(route, {
        json: { ...document, extractionStatus: 'pending', canEditPages: false },
      });
    },
  );
  await createApiClient(user).patch('/documents', {
    changes: [{ documentId, status: 'processed' }],
  });
  await page.getByText(t('editPages.pending')).waitFor();
  await captureScreen('edit-pages-being-read');
});

test('unlock', async ({ page, t, captureLoaded }) => {
  const user = await createUser();
  await mailLockedBill(user, 'Lohnabrechnung Dezember');
  await openSignedIn(page, user);
  await getRow(page, t('postbox.extraction.labels.password_protected')).click();

  await page.getByLabel(t('editPages.unlock.password')).fill('wrong');
  await getButton(page, t('editPages.unlock.submit')).click();
  await page.getByText(t('errors.fields.wrong_document_password')).waitFor();
  await captureLoaded('unlock-wrong-password');
});
