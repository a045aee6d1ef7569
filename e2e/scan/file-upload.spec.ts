import type { Page } from '@playwright/test';
import { listDocuments } from '../actions/scan';
import { createUser, openSignedIn } from '../support/accounts';
import { renderLetterPdf } from '../support/incomingMail';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

async function pickFiles(
  page: Page,
  contentsByName: Record<string, string | Buffer>,
) {
  await getButton(page, 'Add').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Files,/).click();
  await (
    await fileChooser
  ).setFiles(
    Object.entries(contentsByName).map(([name, content]) => ({
      name,
      mimeType: '',
      buffer: Buffer.from(content),
    })),
  );
}

test('an unsupported file is refused by name and the others are uploaded', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);

  await pickFiles(page, {
    'Kündigung Zürich.txt': 'Sehr geehrte Damen und Herren',
    'Receipts.zip': 'PK\x03\x04',
  });
  await expect(page.getByRole('group', { name: 'Receipts.zip' })).toContainText(
    'This file type is not supported',
  );
  await getButton(page, 'Save 1 file').click();

  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([{ title: 'Kündigung Zürich', source: 'upload' }]);
});

test('a file whose content the server refuses stays in the Postbox with the reason', async ({
  page,
}) => {
  await openSignedIn(page, await createUser());

  await pickFiles(page, {
    'Animation.pdf': 'GIF89a\x01\x00\x01\x00\x00\x00\x00;',
  });
  await getButton(page, 'Save 1 file').click();

  await expect(
    page.getByRole('group', { name: 'Animation.pdf' }),
  ).toContainText('This file type is not supported');
});

test('a PDF is uploaded under a name that ends in another extension', async ({
  page,
}) => {
  const user = await createUser();
  await openSignedIn(page, user);

  await pickFiles(page, { 'Rechnung Dr.Meier': await renderLetterPdf({}) });
  await getButton(page, 'Save 1 file').click();

  await expect
    .poll(() => listDocuments(user))
    .toMatchObject([
      { title: 'Rechnung Dr.Meier', mimeType: 'application/pdf' },
    ]);
});
