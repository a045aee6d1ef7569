import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Language } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { it } from './locales/it';
import { addZeroForms } from './zeroForms';

/** Initialises the global i18next instance. Bundled resources make this synchronous. */
export function initializeI18n(language: Language): void {
  i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      de: { translation: de },
      en: { translation: en },
      fr: { translation: addZeroForms(fr) },
      it: { translation: it },
    },
    // Text components render no markup, so HTML entities would show literally.
    interpolation: { escapeValue: false },
  });
}
