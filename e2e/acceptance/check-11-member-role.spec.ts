import { createBusiness, createEmployee } from '../actions/accounts';
import { openSettingsRow } from '../actions/navigation';
import { openSignedIn } from '../support/accounts';
import { expect, test } from '../support/test';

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
