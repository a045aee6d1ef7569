import { fillFields } from '../actions/forms';
import {
  getPayButton,
  openNewInvoice,
  ORDINARY_IBAN,
} from '../actions/payments';
import { createApiClient } from '../support/accounts';
import { getButton, getField } from '../support/locators';
import { expect, test } from '../support/test';

test('a refused and cancelled edit stores nothing', async ({ page }) => {
  const { user, invoiceId } = await openNewInvoice(page, {});
  const api = createApiClient(user);
  const { data: expectedDetail } = await api.get(`/invoices/${invoiceId}`);
  await getButton(page, 'Edit').click();
  await fillFields(page, { Reference: '21 00000', Amount: '95.00' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('This QR reference is not valid.')).toBeVisible();

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();

  await expect(getButton(page, 'Edit')).toBeVisible();
  expect((await api.get(`/invoices/${invoiceId}`)).data).toEqual(
    expectedDetail,
  );
});

test('a saved amount can be reset to the one that was read', async ({
  page,
}) => {
  await openNewInvoice(page, {}, { amount: '80.00' });
  await getButton(page, 'Edit').click();
  await fillFields(page, { Amount: '95.00' });
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').click();

  await getButton(page, 'Reset to 80.00').click();
  await getButton(page, 'Save').click();

  await expect(getPayButton(page)).toHaveText('Pay CHF 80.00');
});

test('an ordinary IBAN ends the need for a QR reference', async ({ page }) => {
  await openNewInvoice(
    page,
    { bankIds: ['aarhorn'] },
    { details: { reference: null } },
  );
  await getPayButton(page).click();
  await expect(page.getByText(/A QR-IBAN needs/)).toBeVisible();

  await fillFields(page, { 'IBAN / QR-IBAN': ORDINARY_IBAN });
  await getPayButton(page).click();

  await expect(page.getByText('Pay from')).toBeVisible();
});

test('Pay scrolls to the first error', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewInvoice(
    page,
    { bankIds: ['aarhorn'] },
    { details: { currency: null, creditorCountry: null } },
  );

  await getButton(page, 'Pay').click();

  await expect(page.getByText('Choose one')).toBeInViewport();
  await expect(getField(page, 'Country code')).not.toBeFocused();
});

test('saving an incomplete invoice scrolls to its missing value', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewInvoice(page, {}, { hasQrCode: false, details: { iban: null } });

  await getButton(page, 'Save without paying').click();

  await expect(page.getByText('Details saved')).toBeVisible();
  await expect(getField(page, 'IBAN / QR-IBAN')).toBeInViewport();
});

test('saving again after a lost response succeeds', async ({ page }) => {
  const { invoiceId } = await openNewInvoice(page, {});
  await getButton(page, 'Edit').click();
  await fillFields(page, { Amount: '95.00' });
  let patchCount = 0;
  // Reads fail too, so that the form keeps the version from before its own edit.
  await page.route(`**/invoices/${invoiceId}`, async route => {
    const response = await route.fetch();
    patchCount += route.request().method() === 'PATCH' ? 1 : 0;
    await (patchCount < 2 ? route.abort() : route.fulfill({ response }));
  });
  const failedPatch = page.waitForEvent(
    'requestfailed',
    request => request.method() === 'PATCH',
  );
  await getButton(page, 'Save').click();
  await failedPatch;

  await getButton(page, 'Save').click();

  await expect(getPayButton(page)).toHaveText('Pay CHF 95.00');
  await page.unrouteAll({ behavior: 'wait' });
});

test('"Not an invoice" during an edit asks once, then closes the screen', async ({
  page,
}) => {
  await openNewInvoice(page, {});
  await getButton(page, 'Edit').click();
  await fillFields(page, { Amount: '95.00' });
  await getButton(page, 'More actions').click();
  await getButton(page, 'Not an invoice').click();

  await getButton(page, 'Discard').click();

  await expect(page.getByText('No open invoices')).toBeVisible();
});
