import { createTemporaryPath, getBaseName, getExtension } from './filePaths';

it.each([
  ['Prämie Zürich 2027.pdf', 'Prämie Zürich 2027.pdf'],
  ['Zu\u0308rich.pdf', 'Zürich.pdf'],
  ['Rent 01/2027: 100%?.pdf', 'Rent 01_2027_ 100_.pdf'],
  ['../../uploads', '_.._uploads'],
  ['..', '_'],
  [`${'a'.repeat(300)}.docx`, `${'a'.repeat(75)}.docx`],
])('stores %p under a safe name', (fileName, expected) => {
  expect(getBaseName(createTemporaryPath(fileName))).toBe(expected);
});

it('gives equal names distinct paths', () => {
  expect(createTemporaryPath('a.pdf')).not.toBe(createTemporaryPath('a.pdf'));
});

it('does not take the year of a date for an extension', () => {
  expect(getExtension('Scan 09.01.2027')).toBe('');
});
