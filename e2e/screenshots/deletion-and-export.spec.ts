import { openTab } from '../actions/navigation';
import {
  createApiClient,
  createBusinessAccount,
  createUser,
  openSignedIn,
} from '../support/accounts';
import { fulfillAsApi } from '../support/apiResponses';
import { deliverLetter } from '../support/incomingMail';
import { deliverScheduledBill } from '../support/invoices';
import { getButton, getCheckbox, getRow } from '../support/locators';
import { ROUTE_HANDLERS } from './commonFixtures';
import { closeSheet, interceptApi, LONG_TITLE, test } from './documentFixtures';

test('"Delete now" in a business account', async ({
  page,
  t,
  captureLoaded,
  usesExtremeData,
}) => {
  const user = await createUser();
  const business = await createBusinessAccount(user);
  const subject = usesExtremeData ? LONG_TITLE : 'Electricity';
  const { documentId } = await deliverLetter(business, { subject });
  await createApiClient(user, business).delete(`/documents/${documentId}`);
  await openSignedIn(page, user, business);
  await openTab(page, t('common.tabs.archive'));
  await getButton(page, t('archive.trash.title')).click();
  await getRow(page, subject).click();

  await getButton(page, t('archive.trash.purge.action')).click();
  await getButton(page, t('archive.trash.purge.confirm')).click({
    trial: true,
  });

  await captureLoaded('trash-delete-now-sheet');
});

test('bulk deletion with a scheduled payment', async ({
  page,
  t,
  captureLoaded,
  usesExtremeData,
}) => {
  const user = await createUser({ balanceChf: '500.00' });
  const subject = usesExtremeData ? LONG_TITLE : 'Electricity';
  await deliverLetter(user, { letter: 'dentist', subject: 'Dental bill' });
  await deliverScheduledBill(user, subject);
  await openSignedIn(page, user);
  await getButton(page, t('postbox.selection.start')).click();
  await getCheckbox(page, subject).click();

  await getButton(page, t('common.delete')).click();
  await captureLoaded('postbox-delete-sheet-impossible');
  await closeSheet(page, t('common.close'));

  await getCheckbox(page, 'Dental bill').click();
  await getButton(page, t('common.delete')).click();
  await getButton(page, t('postbox.deletion.confirm')).click({ trial: true });
  await captureLoaded('postbox-delete-sheet-partial');
});

test('export with an unreadable file, and a failed export', async ({
  page,
  t,
  captureLoaded,
  captureWithText,
  usesExtremeData,
}) => {
  const user = await createUser();
  await deliverLetter(user, { subject: 'Electricity' });
  await interceptApi(page, /^\/exports$/, route =>
    fulfillAsApi(route, {
      json: {
        documentCount: 12,
        sizeBytes: 4_200_000,
        unreadableTitles: [usesExtremeData ? LONG_TITLE : 'Electricity'],
        fileName: 'Couvert.zip',
        downloadPath: '/exports/token',
      },
    }),
  );
  await interceptApi(page, /^\/exports\/token$/, ROUTE_HANDLERS.failed);
  await openSignedIn(page, user);
  await openTab(page, t('common.tabs.archive'));
  await page.getByRole('searchbox').fill('Electricity');

  await getButton(page, t('archive.export.action')).click();
  await captureLoaded('archive-export-sheet-unreadable');

  await getButton(page, t('archive.export.submit')).click();
  await captureWithText(
    'archive-export-sheet-failed',
    t('errors.codes.internal_error'),
  );
});
