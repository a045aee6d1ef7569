import { openSettingsRow } from '../actions/navigation';
import { capturePages } from '../actions/scan';
import { createApiClient, createUser, openSignedIn } from '../support/accounts';
import { hasVerticalOverlap } from '../support/geometry';
import { getButton, getSheet } from '../support/locators';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('a toast does not cover Sign in', async ({ page }) => {
  const user = await createUser();
  await createApiClient(user).post('/auth/sign-out');

  await openSignedIn(page, user);

  const toast = page.getByRole('alert');
  await expect(toast).toContainText('session has ended');
  expect(await hasVerticalOverlap(toast, getButton(page, 'Sign in'))).toBe(
    false,
  );
});

test('a toast does not cover the shutter', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await capturePages(page, 2);
  await getButton(page, 'Delete page 2').click();

  await getButton(page, 'Back').click();

  const shutter = getButton(page, 'Capture page');
  expect(await hasVerticalOverlap(shutter, page.getByRole('alert'))).toBe(
    false,
  );
});

test('a toast does not cover the postbox address', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await openSettingsRow(page, 'Postbox address');
  const copyButton = getButton(page, 'Copy address');

  await copyButton.click();

  const toastBox = await page.getByRole('alert').boundingBox();
  expect(toastBox!.y).toBeGreaterThan((await copyButton.boundingBox())!.y);
});

test('a tap on a toast reaches the control below it', async ({ page }) => {
  await openSignedIn(page, await createUser());
  await openSettingsRow(page, 'Postbox address');
  await getButton(page, 'Copy address').click();
  const { x, y, width } = (await page.getByRole('alert').boundingBox())!;
  await getButton(page, 'Get a new address').evaluate(button =>
    button.scrollIntoView({ block: 'end' }),
  );

  await page.mouse.click(x + width / 2, y + 30);

  await expect(getSheet(page)).toBeVisible();
});
