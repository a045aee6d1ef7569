import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface RadioIndicatorProps {
  isSelected: boolean;
}

export function RadioIndicator({ isSelected }: RadioIndicatorProps) {
  const styles = useStyles();

  return <View style={[styles.ring, isSelected && styles.selected]} />;
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  ring: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    borderRadius: radii.full,
  },
  selected: {
    borderWidth: 7,
    borderColor: colors.accentGraphic,
    backgroundColor: colors.onFill,
  },
}));
