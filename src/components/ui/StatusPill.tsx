import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { getToneAppearance } from '../../theme/toneAppearance';
import type { Tone } from '../../theme/themes';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSolid?: boolean;
  /** Wraps a long `label` instead of truncating it. */
  isMultiline?: boolean;
}

export function StatusPill({
  label,
  tone = 'neutral',
  icon,
  isSolid = false,
  isMultiline = false,
}: StatusPillProps) {
  const styles = useStyles();
  const maxLineCount = useHasLargeText() ? 2 : 1;
  const { containerStyle, textColor } = getToneAppearance(
    useTheme(),
    tone,
    isSolid,
  );

  // The outer row keeps the pill from stretching in a column.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, containerStyle]}>
        {icon && <Icon name={icon} size={13} color={textColor} />}
        <AppText
          variant="caption"
          weight="semibold"
          color={textColor}
          numberOfLines={isMultiline ? undefined : maxLineCount}
          style={[styles.label, isMultiline && styles.multilineLabel]}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, radii }) => ({
  row: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    minHeight: 22,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
  },
  label: { flexShrink: 1 },
  multilineLabel: {
    flexGrow: 1,
    paddingVertical: spacing.xxs,
    textAlign: 'center',
  },
}));
