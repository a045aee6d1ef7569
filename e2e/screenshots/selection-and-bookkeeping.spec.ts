import { openTab } from '../actions/navigation';
import { createApiClient, openSignedIn } from '../support/accounts';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow, getSheet } from '../support/locators';
import { closeSheet, createUserWithMail, test } from './documentFixtures';

test('selection in the archive, a search and the trash', async ({
  page,
  t,
  captureLoaded,
  usesExtremeData,
}) => {
  const user = await createUserWithMail(usesExtremeData);
  const letters = [
    await deliverLetter(user),
    await deliverLetter(user, { letter: 'liability_policy' }),
  ];
  await createApiClient(user).post('/trash', {
    documentIds: letters.map(letter => letter.documentId),
  });
  await openSignedIn(page, user);

  async function selectFirstRow() {
    await getButton(page, t('postbox.selection.start')).click();
    await page.getByRole('checkbox').first().click();
  }

  await openTab(page, t('common.tabs.archive'));
  await selectFirstRow();
  await captureLoaded('archive-selection');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('archive.trash.title')).click();
  await selectFirstRow();
  await page.getByRole('checkbox').last().click();
  await captureLoaded('trash-selection');
  await getButton(page, t('archive.trash.purge.action')).click();
  await captureLoaded('trash-purge-selection');
  await page.reload();

  await openTab(page, t('common.tabs.archive'));
  await page.getByRole('searchbox').fill('Rechnung');
  await captureLoaded('search-before-selection');
  await selectFirstRow();
  await captureLoaded('search-selection');
});

test('merging partners and suggested recipients', async ({
  page,
  t,
  captureLoaded,
  usesExtremeData,
}) => {
  const user = await createUserWithMail(usesExtremeData);
  const api = createApiClient(user);
  const { documentId, title } = await deliverLetter(user, {
    letter: 'liability_policy',
  });
  await api.post(`/documents/${documentId}/forward-by-email`, {
    email: 'eva.caduff@example.ch',
  });
  await api.post('/partners', {
    name: 'Treuhand Frei',
    kind: 'company',
    email: 'info@frei.example',
  });
  await openSignedIn(page, user);

  await getRow(page, title).click();
  await getButton(page, t('postbox.actions.forward')).click();
  await captureLoaded('forward-suggestions');
  await page.reload();

  await openTab(page, t('common.tabs.settings'));
  await getRow(page, t('partners.title')).click();
  await getRow(page, 'Treuhand Frei').click();
  await getButton(page, t('partners.merge.action')).click();
  await captureLoaded('partners-merge-picker');
  await getSheet(page).getByRole('radio').first().click();
  await captureLoaded('partners-merge-confirmation');
});

test('VAT and the amount of a receipt', async ({
  page,
  t,
  captureLoaded,
  usesExtremeData,
}) => {
  const user = await createUserWithMail(usesExtremeData);
  const api = createApiClient(user);
  const { invoiceId } = await deliverLetter(user, {
    senderName: 'Papyra Druck AG',
    paymentTermDays: 1,
  });
  await api.put(`/invoices/${invoiceId}/vat`, {
    vatNumber: 'CHE-106.017.086',
    vatLines: [{ rate: '8.1', amount: '5.99' }, { rate: '2.6' }],
  });
  const { documentId, title } = await deliverLetter(user, {
    letter: 'liability_policy',
  });
  await api.patch(`/documents/${documentId}`, { category: 'receipt' });
  await openSignedIn(page, user);

  await getRow(page, title).click();
  await page.getByText(t('bookkeeping.receipt.add')).click();
  await captureLoaded('receipt-amount');
  await getSheet(page).getByRole('textbox').fill('1242,5');
  await getButton(page, t('common.save')).click();
  await getSheet(page).waitFor({ state: 'hidden' });
  await page.reload();
  await captureLoaded('postbox-receipt');
  await openTab(page, t('common.tabs.archive'));
  await page.getByRole('searchbox').fill('1242.50');
  await getRow(page, title).waitFor();
  await captureLoaded('search-receipt');

  await openTab(page, t('common.tabs.invoices'));
  await getRow(page, 'Papyra Druck AG').click();
  await page.getByText(t('bookkeeping.vat.edit')).click();
  await captureLoaded('invoice-vat-sheet');
  await closeSheet(page, t('common.close'));
  await captureLoaded('invoice-vat');
});
