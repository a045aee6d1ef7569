import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { createApiClient, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getCheckbox, getRow } from '../support/locators';
import { expect } from '../support/test';
import {
  closeSheet,
  createUserWithMail,
  LONG_SENDER,
  test,
} from './documentFixtures';

test('archive, tags, trash and partners', async ({
  page,
  t,
  captureLoaded,
  usesExtremeData,
}) => {
  test.slow();
  const user = await createUserWithMail(usesExtremeData);
  const api = createApiClient(user);
  const { documentId } = await deliverLetter(user, {
    letter: 'liability_policy',
  });
  await api.post('/trash', { documentIds: [documentId] });
  await api.post('/recent-searches', { query: 'Garantie E-Bike' });
  await api.post('/recent-searches', { query: 'Seeholm' });
  await openSignedIn(page, user);

  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('partners.title')).click();
  await captureLoaded('partners-filled');
  await getRow(page, usesExtremeData ? LONG_SENDER : 'Alvetta').click();
  await captureLoaded('partners-detail');
  await getButton(page, t('partners.edit')).click();
  await captureLoaded('partners-form');
  await closeSheet(page, t('common.close'));
  await getButton(page, t('partners.delete')).click();
  await captureLoaded('partners-delete-sheet');
  await page.reload();

  await openTab(page, t('common.tabs.archive'));
  await captureLoaded('archive-filled');
  await getButton(page, t('archive.tags.manage')).click();
  await captureLoaded('tags-filled');
  await getButton(page, t('archive.tags.deleteNamed', { name: 'Car' })).click();
  await captureLoaded('tags-delete-sheet');
  await closeSheet(page, t('common.cancel'));
  await getButton(page, t('common.back')).click();
  await getButton(page, t('archive.trash.title')).click();
  await captureLoaded('trash-filled');
  await getRow(page, 'Betriebshaftpflicht').click();
  await expect(page.getByText(/^1 \/ \d+$/)).toBeVisible();
  await captureLoaded('document-in-trash');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.back')).click();

  await page.getByRole('searchbox').fill('Xylophon');
  await captureLoaded('archive-no-results');
  await page.getByRole('searchbox').fill('prämie');
  await getButton(page, t('archive.filter.title')).click();
  await getCheckbox(page, 'Insurance').click();
  await getCheckbox(page, t('archive.filter.last30Days')).click();
  await expect(getButton(page, t('archive.filter.submit'))).toBeInViewport({
    ratio: 1,
  });
  await captureLoaded('archive-filter-sheet');
  await closeSheet(page, t('archive.filter.submit'));
  await captureLoaded('archive-results');
  await getButton(page, t('archive.export.action')).click();
  await captureLoaded('archive-export-sheet');
  await closeSheet(page, t('common.close'));
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await captureLoaded('archive-offline-search');
});
