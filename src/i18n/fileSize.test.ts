import { formatFileSize } from './fileSize';

it.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [421_888, '412 KB'],
  [1_048_575, '1 MB'],
  [1_258_291, '1.2 MB'],
  [2_147_483_648, '2 GB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes, 'en')).toBe(expected);
});

it('uses French units in French', () => {
  expect(formatFileSize(1_258_291, 'fr')).toBe('1.2 Mo');
});
