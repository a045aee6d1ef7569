import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: 'accent' | 'warning' | 'danger';
}

export function ProgressBar({
  progress,
  label,
  tone = 'accent',
}: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, styles[tone], { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, radii }) => ({
  track: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.full },
  accent: { backgroundColor: colors.accentGraphic },
  warning: { backgroundColor: tones.warning.fill },
  danger: { backgroundColor: tones.danger.fill },
}));
