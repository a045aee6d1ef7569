import {
  BUSINESS_NAME,
  createBusiness,
  expectActiveAccount,
} from '../actions/accounts';
import { shareFiles } from '../actions/deviceEvents';
import { createApiClient, openSignedIn } from '../support/accounts';
import { getButton, getRadio, getTab } from '../support/locators';
import { expect, test } from '../support/test';

test('shared files survive a restart and are saved to the chosen account', async ({
  page,
}) => {
  const { owner, business } = await createBusiness();
  await openSignedIn(page, owner);
  await expect(getTab(page, 'Postbox')).toBeVisible();

  await shareFiles(page, { 'Mietvertrag.txt': 'Sehr geehrte Damen' });
  await expect(getButton(page, 'Save 1 file')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Save 1 file')).toBeVisible();
  await shareFiles(page, {
    'Offerte.txt': 'Guten Tag',
    'Receipts.zip': 'PK\x03\x04',
  });
  await expect(page.getByRole('group', { name: 'Receipts.zip' })).toContainText(
    'This file type is not supported',
  );
  await getButton(page, /^Save to/).click();
  await getRadio(page, BUSINESS_NAME).click();
  await getButton(page, 'Save 2 files').click();

  await expectActiveAccount(page, BUSINESS_NAME);
  const api = createApiClient(owner, business);
  await expect
    .poll(async () => (await api.get('/documents')).data.items)
    .toMatchObject([{ title: 'Offerte' }, { title: 'Mietvertrag' }]);
});
