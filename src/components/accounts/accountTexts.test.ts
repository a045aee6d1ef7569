import { removeLegalForm } from './accountTexts';

it.each([
  ['Atelier Lindhorn GmbH', 'Atelier Lindhorn'],
  ['Garage du Lac Sàrl', 'Garage du Lac'],
  ['Verlag', 'Verlag'],
  ['AG für Holzbau', 'AG für Holzbau'],
])('shortens "%s" to "%s"', (name, expected) => {
  expect(removeLegalForm(name)).toBe(expected);
});
