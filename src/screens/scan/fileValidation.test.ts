import { Buffer } from 'buffer';

import { createTestServices } from '../../../test/createTestServices';
import { getTypeLabel, validateFile } from './fileValidation';

const ZIP_HEADER = `PK\x03\x04${'\0'.repeat(26)}`;

async function validateContent(
  fileName: string,
  content: string,
  sizeBytes = content.length,
) {
  const { files } = createTestServices();
  const path = 'temporary/picked';
  await files.writeBytes(path, Buffer.from(content, 'latin1'));
  return validateFile(files, { path, fileName, sizeBytes, mimeType: null });
}

it.each([
  'a.pdf',
  'a.PDF',
  'a.jpg',
  'a.jpeg',
  'a.png',
  'a.heic',
  'a.tif',
  'a.tiff',
  'a.docx',
  'a.xlsx',
  'a.txt',
])('leaves the content of %s to the server', async fileName => {
  expect(await validateContent(fileName, '\0')).toMatchObject({ fileName });
});

it.each([
  ['Rechnung Dr.Meier', 'application/pdf', '%PDF-1.7\n\0'],
  ['Beleg.dat', 'application/pdf', '\0\r\n%PDF-1.4'],
  ['Foto.jfif', 'image/jpeg', '\xff\xd8\xff\xe0\0'],
  ['Foto.zip', 'image/png', '\x89PNG\r\n\x1a\n\0'],
  ['Foto.hif', 'image/heic', '\0\0\0\x18ftypheic'],
  ['Fax.001', 'image/tiff', 'II*\0'],
  ['Budget.xlsm', 'application/octet-stream', `${ZIP_HEADER}[Content_Types]`],
  ['Auszug.csv', 'text/plain', 'Datum;Betrag'],
  ['Notiz.log', 'text/plain', '\xff\xfeN\0'],
])('accepts %s as %s by its content', async (fileName, mimeType, content) => {
  expect(await validateContent(fileName, content)).toMatchObject({ mimeType });
});

it.each([
  ['Receipts.zip', `${ZIP_HEADER}a.pdf%PDF-1.7`],
  ['Letter.doc', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0'],
  ['Animation', 'GIF89a\x01\0'],
  ['Film.mov', '\0\0\0\x14ftypqt  '],
])('refuses %s by its content', async (fileName, content) => {
  expect(await validateContent(fileName, content)).toBe('unsupportedType');
});

it.each([
  [0, 'empty'],
  [52_428_801, 'tooLarge'],
])('refuses a file of %i bytes as %s', async (sizeBytes, expected) => {
  expect(await validateContent('a.pdf', '', sizeBytes)).toBe(expected);
});

it('accepts a file of exactly 50 MB', async () => {
  expect(await validateContent('a.pdf', '', 52_428_800)).toMatchObject({
    fileName: 'a.pdf',
  });
});

it.each([
  ['a.jpeg', null, 'JPG'],
  ['Rechnung Dr.Meier', 'application/pdf', 'PDF'],
  ['a.zip', null, 'ZIP'],
  ['a', null, ''],
])('labels %s of type %p as %p', (fileName, mimeType, expected) => {
  expect(getTypeLabel({ fileName, mimeType, sizeBytes: 1 })).toBe(expected);
});
