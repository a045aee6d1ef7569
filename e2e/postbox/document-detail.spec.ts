import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createUser, openSignedIn } from '../support/accounts';
import { renderLetterPdf, sendMail } from '../support/incomingMail';
import { getButton, getRow, getSheet } from '../support/locators';
import { expect, test } from '../support/test';

async function openMailedDocument(
  page: Page,
  attachments: Parameters<typeof sendMail>[0]['attachments'],
) {
  const user = await createUser();
  await sendMail({
    to: user.postboxEmail,
    subject: 'Your policy',
    text: 'Please find it attached.',
    attachments,
  });
  await openSignedIn(page, user);
  await getRow(page, 'Your policy').click();
}

async function createPolicyAttachment() {
  return {
    filename: 'policy.pdf',
    content: await renderLetterPdf({ letter: 'household_policy' }),
  };
}

test('the pages open in the full-screen viewer', async ({ page }) => {
  await openMailedDocument(page, [await createPolicyAttachment()]);

  await getButton(page, 'Show full screen').click();

  await expect(getButton(page, 'Close')).toBeVisible();
  await expect(page.getByText(/^1 \/ \d+$/).last()).toBeVisible();
});

test('Share delivers the original byte for byte', async ({ page }) => {
  const attachment = await createPolicyAttachment();
  await openMailedDocument(page, [attachment]);

  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  expect(await readFile(await (await download).path())).toEqual(
    attachment.content,
  );
});

test('an attachment that was not imported is named on the document', async ({
  page,
}) => {
  await openMailedDocument(page, [
    await createPolicyAttachment(),
    { filename: 'terms.zip', content: Buffer.from([0x50, 0x4b, 3, 4, 0, 0]) },
  ]);

  await expect(page.getByRole('alert')).toContainText('terms.zip');
});

test('a damaged file stays in the postbox with its cause', async ({ page }) => {
  await openMailedDocument(page, [
    { filename: 'policy.pdf', content: '%PDF-1.7 truncated' },
  ]);

  await expect(page.getByText('This file is damaged')).toBeVisible();
  await expect(getButton(page, 'Open original')).toBeVisible();
});

test('a swipe to the bottom closes a sheet', async ({ page }) => {
  await openMailedDocument(page, []);
  await getButton(page, 'More actions').click();

  await getSheet(page).getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(150, 830, { steps: 10 });
  await page.mouse.up();

  await expect(getSheet(page)).toBeHidden();
});
