import { expect } from '@playwright/test';
import { devApi } from './devApi';

export interface SentMail {
  subject: string;
  text: string;
  code: string | null;
  url: string | null;
  attachmentNames: string[];
}

/** Returns the e-mails that the server sent to `recipient`, newest first. */
export async function listSentMails(recipient: string) {
  const params = { recipient };
  return (await devApi.get<SentMail[]>('/sent-mails', { params })).data;
}

export async function waitForMail(
  recipient: string,
  isExpected: (mail: SentMail) => boolean = () => true,
) {
  const findMail = async () =>
    (await listSentMails(recipient)).find(isExpected);
  await expect.poll(findMail).toBeDefined();
  return (await findMail())!;
}

export async function waitForMailCode(recipient: string) {
  return (await waitForMail(recipient, mail => mail.code !== null)).code!;
}

/** Returns the code of the latest letter to `recipientName`, which no other test may use. */
export async function waitForLetterCode(recipientName: string) {
  const params = { recipientName };
  const findCode = async () =>
    (await devApi.get<{ code: string }[]>('/sent-letters', { params })).data[0]
      ?.code;
  await expect.poll(findCode).toBeTruthy();
  return findCode();
}
