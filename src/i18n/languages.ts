export const LANGUAGES = ['de', 'fr', 'it', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that users can read it in any app language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  en: 'English',
};

const LANGUAGE_BY_CODE: Partial<Record<string, Language>> = {
  de: 'de',
  gsw: 'de', // Swiss German
  rm: 'de', // Romansh
  fr: 'fr',
  it: 'it',
  en: 'en',
};

/** Returns the first supported language of the ISO 639 `languageCodes`, or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return (
    languageCodes.map(code => LANGUAGE_BY_CODE[code]).find(Boolean) ?? 'en'
  );
}
