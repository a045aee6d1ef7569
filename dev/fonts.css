/*
 * The mock-ups use Inter. react-native-web's system font stack lists "Segoe UI" right after
 * Apple's fonts, so this alias gives Inter to every computer that lacks San Francisco.
 */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-024F;
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

body {
  margin: 0;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', sans-serif;
  text-rendering: geometricPrecision;
  -webkit-font-smoothing: antialiased;
}
