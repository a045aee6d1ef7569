import { selectLanguage } from './languages';

it.each([
  [['fr', 'de'], 'fr'],
  [['pt', 'it'], 'it'],
  [['gsw'], 'de'],
  [['ja'], 'en'],
  [[], 'en'],
])('selects from %j the language %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});
