import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface DividerProps {
  isInset?: boolean;
}

export function Divider({ isInset = false }: DividerProps) {
  const styles = useStyles();

  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.md },
}));
