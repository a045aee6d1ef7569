import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface QuotaMeterProps {
  used: number;
  total: number;
  /** The accessible name. */
  label: string;
}

/** One segment per unit of `total`. The filled segments turn amber when the quota is exhausted. */
export function QuotaMeter({ used, total, label }: QuotaMeterProps) {
  const styles = useStyles();
  const usedStyle = used >= total ? styles.exhausted : styles.used;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={used}
      style={styles.meter}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.segment, index < used && usedStyle]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing }) => ({
  meter: { flexDirection: 'row', gap: spacing.xxs },
  segment: {
    flex: 1,
    height: 8,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  used: { backgroundColor: colors.accentGraphic },
  exhausted: { backgroundColor: tones.warning.fill },
}));
