import { getRefusalReason, getTypeLabel } from './fileValidation';

function buildFile(
  fileName: string,
  mimeType: string | null = null,
  sizeBytes = 1,
) {
  return { fileName, mimeType, sizeBytes };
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
])('accepts %s', fileName => {
  expect(getRefusalReason(buildFile(fileName))).toBeNull();
});

it.each([
  ['Receipts.zip', 'application/zip'],
  ['Letter.doc', null],
  ['Animation', 'image/gif'],
])('refuses %s of type %p', (fileName, mimeType) => {
  expect(getRefusalReason(buildFile(fileName, mimeType))).toBe(
    'unsupportedType',
  );
});

it('accepts a supported MIME type under any name', () => {
  expect(
    getRefusalReason(buildFile('invoice.aspx', 'application/pdf')),
  ).toBeNull();
});

it('leaves a file without a declared type to the server', () => {
  expect(
    getRefusalReason(buildFile('Bill 09.01.2027', 'application/octet-stream')),
  ).toBeNull();
});

it.each([
  [0, 'empty'],
  [52_428_800, null],
  [52_428_801, 'tooLarge'],
])('gives a file of %i bytes the refusal reason %p', (sizeBytes, expected) => {
  expect(getRefusalReason(buildFile('a.pdf', null, sizeBytes))).toBe(expected);
});

it.each([
  ['a.jpeg', 'JPG'],
  ['a.zip', 'ZIP'],
  ['a', ''],
])('labels %s as %p', (fileName, expected) => {
  expect(getTypeLabel(buildFile(fileName))).toBe(expected);
});
