import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeProvider';

interface AppBackgroundProps {
  children: ReactNode;
}

/** Fills the window with the theme's background, also while no screen is mounted. */
export function AppBackground({ children }: AppBackgroundProps) {
  const styles = useStyles();
  const { isDark } = useTheme();

  return (
    <View style={styles.background}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
