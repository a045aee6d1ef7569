import { doubleTap } from '../actions/gestures';
import {
  getPayButton,
  openSecondBill,
  ORDINARY_IBAN,
} from '../actions/payments';
import { listBankPayments } from '../support/bank';
import { getButton, getSheet } from '../support/locators';
import { expect, test } from '../support/test';

const COMPLETE_DETAILS = {
  iban: ORDINARY_IBAN,
  reference: null,
  creditorTown: 'Aarau',
  creditorCountry: 'CH',
};

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test.describe(`at ${viewport.width} pt`, () => {
    // A sheet that fades in is at its final position at once.
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    test('a double tap on Pay in the check form stops at the duplicate warning', async ({
      page,
    }) => {
      await openSecondBill(page, { hasQrCode: false }, COMPLETE_DETAILS);
      await expect(page.getByText('Please check the details')).toBeVisible();

      await doubleTap(getPayButton(page), 'Pay anyway');

      await expect(getButton(page, 'Pay anyway')).toBeEnabled();
      await expect(getSheet(page)).toBeHidden();
    });

    test('a double tap on "Pay anyway" stops at the confirmation', async ({
      page,
    }) => {
      const { reference } = await openSecondBill(page, {
        subject: 'Zahlungserinnerung',
      });

      await doubleTap(getButton(page, 'Pay anyway'), 'Confirm and pay');

      await expect(getButton(page, 'Confirm and pay')).toBeEnabled();
      expect(await listBankPayments(reference)).toEqual([]);
    });
  });
}

test('a later tap beside the confirmation closes it', async ({ page }) => {
  await openSecondBill(page, { subject: 'Zahlungserinnerung' });
  await doubleTap(getButton(page, 'Pay anyway'), 'Confirm and pay');
  await expect(getButton(page, 'Confirm and pay')).toBeEnabled();

  await page.mouse.click(195, 70);

  await expect(getSheet(page)).toBeHidden();
});
