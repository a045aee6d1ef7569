import { PDFDocument } from 'pdf-lib';
import {
  capturePages,
  holdFirstPage,
  listDocuments,
  saveScan,
} from '../actions/scan';
import {
  createApiClient,
  createUser,
  openSignedIn,
  type TestUser,
} from '../support/accounts';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';

let user: TestUser;

async function downloadOnlyDocument(): Promise<Buffer> {
  await expect.poll(() => listDocuments(user)).toHaveLength(1);
  const [{ id }] = await listDocuments(user);
  return (
    await createApiClient(user).get(`/documents/${id}/file`, {
      responseType: 'arraybuffer',
    })
  ).data;
}

test.beforeEach(async ({ page }) => {
  user = await createUser();
  await openSignedIn(page, user);
});

test('a scanned page is below 400 KB and the server can read its small print', async ({
  page,
}) => {
  await capturePages(page, 1);
  await saveScan(page, 'Letter');

  expect((await downloadOnlyDocument()).length).toBeLessThan(400 * 1024);
  const searchFooter = async () =>
    (await createApiClient(user).post('/search', { query: 'example' })).data
      .items;
  await expect.poll(searchFooter, { timeout: 60_000 }).toHaveLength(1);
});

test('dragging a page changes the order in the PDF', async ({ page }) => {
  await capturePages(page, 2);
  await getButton(page, 'Rotate page 1').click();
  const firstPage = getButton(page, 'Enlarge page 1');
  const { x, y, width, height } = (await firstPage.boundingBox())!;

  await holdFirstPage(page);
  // The page grows once the long press has started the drag.
  await expect
    .poll(async () => (await firstPage.boundingBox())!.width)
    .toBeGreaterThan(width + 10);
  await page.mouse.move(x + width * 1.7, y + height / 2, { steps: 10 });
  await expect
    .poll(
      async () => (await getButton(page, 'Enlarge page 2').boundingBox())!.x,
    )
    .toBeLessThan(x + width);
  await page.mouse.up();
  await saveScan(page, 'Letter');

  const pdf = await PDFDocument.load(await downloadOnlyDocument());
  expect(pdf.getPages().map(pdfPage => pdfPage.getRotation().angle)).toEqual([
    0, 90,
  ]);
});
