import { StyleSheet, View } from 'react-native';

import { Logo } from '../../assets/Logo';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function AppSwitcherCover() {
  const styles = useStyles();

  return (
    <View testID="app-switcher-cover" style={styles.cover}>
      <Logo shape="circle" size={80} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
