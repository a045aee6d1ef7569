import { getInitials } from './initials';

it.each([
  ['Aarlicht Energie AG', 'AE'],
  ['Firnbank', 'F'],
  ['école übersee', 'ÉÜ'],
  ['Banque du Lac Vert', 'BL'],
  ['Keller & Söhne', 'KS'],
  ['«Die Post»', 'DP'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
