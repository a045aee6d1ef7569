import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';
import { darkTheme, lightTheme, type Theme } from './themes';

/** Builds one style sheet per theme and returns a hook that selects the active one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
