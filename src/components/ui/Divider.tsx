import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

export function Divider({ isInset = false }: { isInset?: boolean }) {
  const styles = useStyles();

  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.md },
}));
