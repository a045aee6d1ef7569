import i18next from 'i18next';
import { type ReactNode, useEffect } from 'react';
import { Appearance } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { ThemeProvider } from '../theme/ThemeProvider';

interface PreferencesProviderProps {
  children: ReactNode;
}

/** Applies the language and the appearance that the user selected in Settings. */
export function PreferencesProvider({ children }: PreferencesProviderProps) {
  const { appearance, language } = useAppSelector(state => state.preferences);

  useEffect(() => {
    if (language && language !== i18next.language) {
      i18next.changeLanguage(language);
    }
  }, [language]);

  // The keyboard and system dialogs follow the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
