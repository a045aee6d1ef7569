import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';

const MIN_HEIGHT = 2;
const MAX_HEIGHT = 48;

interface ChartBarProps {
  cents: number;
  /** The value of the chart's highest bar. */
  maxCents: number;
  width: number;
  isOverdue?: boolean;
}

export function ChartBar({ cents, maxCents, width, isOverdue }: ChartBarProps) {
  const styles = useStyles();
  const share = cents / Math.max(1, maxCents);

  return (
    <View
      style={[
        styles.bar,
        cents === 0 && styles.empty,
        isOverdue && styles.overdue,
        { width, height: Math.max(MIN_HEIGHT, share * MAX_HEIGHT) },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii }) => ({
  bar: {
    borderTopLeftRadius: radii.xs,
    borderTopRightRadius: radii.xs,
    backgroundColor: colors.accentGraphic,
  },
  empty: { backgroundColor: colors.border },
  overdue: { backgroundColor: tones.danger.fill },
}));
