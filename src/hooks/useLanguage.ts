import { useTranslation } from 'react-i18next';
import { type Language, selectLanguage } from '../i18n/languages';

export function useLanguage(): Language {
  return selectLanguage(useTranslation().i18n.languages);
}
