import { PDFDocument } from 'pdf-lib';

import type { TestUser } from '../support/accounts';
import { devApi } from '../support/devApi';
import {
  renderLetterPdf,
  sendMail,
  type LetterOptions,
} from '../support/incomingMail';

export const DOCUMENT_PASSWORD = '14031988';

/** Mails one PDF with the pages of all `letters`, and returns it. */
export async function mailStack(
  user: TestUser,
  subject: string,
  letters: LetterOptions[],
) {
  const stack = await PDFDocument.create();
  for (const letter of letters) {
    const source = await PDFDocument.load(await renderLetterPdf(letter));
    const pages = await stack.copyPages(source, source.getPageIndices());
    pages.forEach(page => stack.addPage(page));
  }
  const content = Buffer.from(await stack.save());
  await mailPdf(user, subject, content);
  return content;
}

export async function mailLockedBill(user: TestUser, subject: string) {
  const content = await renderLetterPdf({ password: DOCUMENT_PASSWORD });
  await mailPdf(user, subject, content);
}

export async function moveRemindersToToday(user: TestUser) {
  await devApi.post(`/users/${user.userId}/due-reminders`);
}

function mailPdf(user: TestUser, subject: string, content: Buffer) {
  return sendMail({
    to: user.postboxEmail,
    subject,
    attachments: [{ filename: 'Scan 0001.pdf', content }],
  });
}
