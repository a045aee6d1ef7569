import { locale } from './locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'gsw', countryCode: 'CH', languageTag: 'gsw-CH' },
    { languageCode: 'fr', countryCode: 'CH', languageTag: 'fr-CH' },
  ],
}));

it("returns the language codes in the user's order", () => {
  expect(locale.getPreferredLanguages()).toEqual(['gsw', 'fr']);
});
