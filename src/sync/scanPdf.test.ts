import { Buffer } from 'buffer';
import { PDFDocument } from 'pdf-lib';

import { createMemoryFileStore } from '../../test/createMemoryFileStore';
import { JPEG_BYTES } from '../../test/createTestServices';
import { writeScanPdf } from './scanPdf';

async function mergePages(
  rotations: number[],
  files = createMemoryFileStore(),
) {
  await files.writeBytes('uploads/page', JPEG_BYTES);
  await writeScanPdf(
    files,
    rotations.map(rotation => ({ path: 'uploads/page', rotation })),
    'temporary/scan.pdf',
  );
  return new Uint8Array(files.readBytes('temporary/scan.pdf'));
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

it('lists the offset of every object in the cross-reference table', async () => {
  const pdf = Buffer.from(await mergePages([0, 0])).toString('latin1');

  const table = pdf.slice(Number(/startxref\n(\d+)/.exec(pdf)![1]));
  const objectNumbers = [...table.matchAll(/^(\d{10}) 00000 n $/gm)].map(
    ([, offset]) => /^(\d+) 0 obj/.exec(pdf.slice(Number(offset)))?.[1],
  );

  expect(objectNumbers).toEqual(['1', '2', '3', '4', '5', '6', '7', '8']);
});

it('rejects when an image is not written, as on a full iPhone', async () => {
  const files = createMemoryFileStore();
  jest.spyOn(files, 'appendFile').mockResolvedValue();

  await expect(mergePages([0], files)).rejects.toThrow('PDF is incomplete');
});
