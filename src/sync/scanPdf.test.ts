import { Buffer } from 'buffer';
import { PDFDocument } from 'pdf-lib';

import { createMemoryFileStore } from '../../test/createMemoryFileStore';
import { JPEG_BYTES } from '../../test/createTestServices';
import { createScanPdf } from './scanPdf';

async function mergePages(rotations: number[]) {
  const files = createMemoryFileStore();
  await files.writeBytes('uploads/page', JPEG_BYTES);
  return createScanPdf(
    files,
    rotations.map(rotation => ({ path: 'uploads/page', rotation })),
  );
}

it('creates one page per image, with its rotation', async () => {
  const pdf = await PDFDocument.load(await mergePages([0, 90, 270]));

  expect(pdf.getPages().map(page => page.getRotation().angle)).toEqual([
    0, 90, 270,
  ]);
});

it('gives a page the height of A4 and the shape of its image', async () => {
  const pdf = await PDFDocument.load(await mergePages([0]));

  expect(pdf.getPage(0).getSize()).toEqual({ width: 631.4175, height: 841.89 });
});

it('embeds the JPEG unchanged', async () => {
  expect(Buffer.from(await mergePages([0])).includes(JPEG_BYTES)).toBe(true);
});
