import { setDeviceSwitch } from '../actions/device';
import { openTab } from '../actions/navigation';
import { createUser, openSignedIn } from '../support/accounts';
import { getButton, getField, getRow, getTab } from '../support/locators';
import { ROUTE_HANDLERS } from './commonFixtures';
import {
  closeSheet,
  createUserWithMail,
  interceptApi,
  test,
} from './documentFixtures';

const TAX_YEAR = { year: new Date().getFullYear() - 1 };

test('tax return and details', async ({
  page,
  t,
  captureLoaded,
  captureWithText,
  usesExtremeData,
}) => {
  await openSignedIn(page, await createUserWithMail(usesExtremeData));
  await openTab(page, t('common.tabs.archive'));
  await captureLoaded('archive-tax-card');
  await getButton(page, t('archive.filter.title')).click();
  await captureWithText(
    'archive-filter-category',
    t('details.categories.certificate'),
  );
  await closeSheet(page, t('common.close'));

  await getRow(page, t('taxReturn.title', TAX_YEAR)).click();
  await captureLoaded('tax-return');
  await getButton(page, t('taxReturn.add.action')).last().click();
  await captureLoaded('tax-return-add-sheet');
  await closeSheet(page, t('common.close'));
  await getButton(page, t('taxReturn.otherYears')).click();
  await captureLoaded('tax-return-years-sheet');
  await closeSheet(page, t('common.close'));
  await getRow(page, 'Stiftung Bergkinderlicht').click();
  await captureLoaded('tax-return-missing-sheet');
  await closeSheet(page, t('taxReturn.missing.dismiss', TAX_YEAR));
  await captureWithText(
    'tax-return-dismissed',
    t('taxReturn.missing.dismissedTitle', { total: 1 }),
  );

  await getRow(page, 'Zins- und Kapitalausweis').click();
  await captureWithText('document-details', t('details.fileName'));
  await getButton(page, t('common.edit')).click();
  await captureLoaded('edit-details-sheet');
  await getTab(page, t('details.otherTaxYear')).click();
  await getField(page, t('details.year')).fill('26');
  await closeSheet(page, t('common.save'));
  await captureWithText('edit-details-invalid', t('details.invalidYear'));
});

test('tax return without documents, and its request states', async ({
  page,
  t,
  captureLoaded,
  captureRequestState,
}) => {
  await openSignedIn(page, await createUser());
  await openTab(page, t('common.tabs.archive'));
  const card = getRow(page, t('taxReturn.title', TAX_YEAR));

  for (const state of ['loading', 'failed'] as const) {
    await interceptApi(page, /^\/tax-returns\/\d+$/, ROUTE_HANDLERS[state]);
    await card.click();
    await captureRequestState('tax-return', state);
    await getButton(page, t('common.back')).click();
  }
  await page.unrouteAll();
  await page.reload();
  await openTab(page, t('common.tabs.archive'));
  await card.click();
  await captureLoaded('tax-return-empty');
  await setDeviceSwitch(page, 'connectivity', 'offline');
  await getButton(page, t('taxReturn.add.title')).click();
  await captureLoaded('tax-return-add-offline');
});
