import { expect, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import type { DocumentPage } from '../../src/api/documents';
import { createApiClient, type TestUser } from '../support/accounts';
import { sendMail } from '../support/incomingMail';
import { getRow } from '../support/locators';

async function createNoteAttachment(index: number) {
  const name = `note-${String(index).padStart(3, '0')}`;
  const pdf = await PDFDocument.create();
  pdf
    .addPage()
    .drawText(`This is ${name}, whose text layer makes OCR unnecessary.`, {
      x: 50,
      y: 700,
      size: 12,
    });
  return { filename: `${name}.pdf`, content: Buffer.from(await pdf.save()) };
}

/** Delivers `count` documents (at most 100), and returns them, newest first, once they are extracted. */
export async function deliverNotes(user: TestUser, count: number) {
  await sendMail({
    to: user.postboxEmail,
    // Without a subject, each document is titled by its file name.
    subject: '',
    attachments: await Promise.all(
      Array.from({ length: count }, (_, index) => createNoteAttachment(index)),
    ),
  });
  const listNotes = async () =>
    (await createApiClient(user).get<DocumentPage>(`/documents?limit=${count}`))
      .data.items;
  await expect
    .poll(async () => (await listNotes()).filter(note => note.hasThumbnail))
    .toHaveLength(count);
  return listNotes();
}

/** Scrolls down one viewport at a time until the row `name` is rendered. */
export async function scrollToRow(page: Page, name: string) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, height);
        return getRow(page, name).isVisible();
      },
      { intervals: [100] },
    )
    .toBe(true);
}
