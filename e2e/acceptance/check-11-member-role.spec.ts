import { expect, test } from '@playwright/test';
import {
  createBusiness,
  createEmployee,
  openSettingsRow,
} from '../actions/accounts';
import { openSignedIn } from '../support/accounts';

test('a member finds no invite or remove action in Business Account Management', async ({
  page,
}) => {
  const { business } = await createBusiness();
  await openSignedIn(page, await createEmployee(business), business);

  await openSettingsRow(page, 'Business Account Management');

  await expect(page.getByText('Reto Zumbühl')).toBeVisible();
  await expect(page.getByText('Nadia Caflisch (you)')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});
