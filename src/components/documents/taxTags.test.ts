import { parseTaxYear } from './taxTags';

it.each([
  'Tax 2025',
  '2025 taxes',
  'Steuern 25',
  'Steuererklärung2025',
  'Déclaration d’impôts 2025',
  'Imposte 2025',
])('reads the year of %s', name => {
  expect(parseTaxYear(name)).toBe(2025);
});

it.each([
  'Tax',
  'Taxi 2025',
  'Mehrwertsteuer 2025',
  'Holidays 2025',
  'Tax 2024/2025',
])('reads no year from %s', name => {
  expect(parseTaxYear(name)).toBeNull();
});
