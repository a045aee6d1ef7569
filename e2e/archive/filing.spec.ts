import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  createApiClient,
  createUser,
  openSignedIn,
  type TestUser,
} from '../support/accounts';
import { openTab } from '../actions/navigation';
import { deliverLetter } from '../support/incomingMail';
import { getButton, getRow, getSheet } from '../support/locators';
import { expect, test } from '../support/test';

const SENDER = 'Seeholm Verwaltungen AG';
const A4_AT_150_DPI = { width: 1240, height: 1754 };
const LETTER_HTML = `
  <body style="margin: 110px 140px; font: 24px/34px 'Liberation Sans'">
    <p><b style="font-size: 34px">${SENDER}</b><br>Seestrasse 14, 6300 Zug</p>
    <p style="margin: 110px 0 0 560px">Frau<br>Lena Brändli<br>Lindenweg 3<br>8400 Winterthur</p>
    <p style="margin: 70px 0 70px 560px">Zug, 14. September 2026</p>
    <p><b>Erneuerung der Heizung</b></p>
    <p>Sehr geehrte Frau Brändli</p>
    <p>Im Oktober ersetzen wir die Heizung der Liegenschaft. Während der Arbeiten steht Ihnen an
    zwei Tagen kein warmes Wasser zur Verfügung. Wir danken für Ihr Verständnis.</p>
    <p>Freundliche Grüsse<br>${SENDER}</p>
  </body>`;

async function archiveEarlierLetter(user: TestUser, tagNames: string[]) {
  const api = createApiClient(user);
  const { documentId } = await deliverLetter(user, { senderName: SENDER });
  const addTagIds = [];
  for (const name of tagNames) {
    addTagIds.push((await api.post('/tags', { name })).data.id);
  }
  await api.patch('/documents', {
    changes: [{ documentId, status: 'archived', addTagIds }],
  });
}

async function uploadScan(page: Page, user: TestUser) {
  const letterPage = await page.context().newPage();
  await letterPage.setViewportSize(A4_AT_150_DPI);
  await letterPage.setContent(LETTER_HTML);
  const image = await letterPage.screenshot({ type: 'jpeg' });
  await letterPage.close();
  const form = new FormData();
  form.set('clientId', randomUUID());
  form.set('source', 'upload');
  form.set('file', new Blob([new Uint8Array(image)]), 'Scan 0007.jpg');
  await createApiClient(user).post('/documents', form);
}

test('a scanned letter is filed with the sender’s last tags in four taps', async ({
  page,
}) => {
  const user = await createUser({ name: 'Lena Brändli' });
  await archiveEarlierLetter(user, ['Flat', 'Landlord']);
  await uploadScan(page, user);
  await openSignedIn(page, user);

  await getRow(page, 'Erneuerung der Heizung').click();
  await getButton(page, 'Archive').click();
  await getSheet(page).getByText('Use all').click();
  await getButton(page, 'Archive with 2 tags').click();

  await expect(page.getByRole('alert')).toContainText('Archived');
  await openTab(page, 'Archive');
  await expect(getRow(page, 'Erneuerung der Heizung')).toContainText(
    new RegExp(`${SENDER}.*14.09.2026.*Flat.*Landlord`),
  );
});
