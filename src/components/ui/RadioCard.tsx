import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHasLargeText } from '../../theme/useHasLargeText';
import { Card } from './Card';
import { RadioIndicator } from './RadioIndicator';
import { joinLabels, RowText } from './RowText';

interface RadioCardProps {
  title: string;
  subtitle?: string;
  /** A decoration, which is omitted at large font scales. */
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** Content of an inner panel below the title. */
  children?: ReactNode;
}

export function RadioCard({
  title,
  subtitle,
  leading,
  isSelected,
  onPress,
  disabled = false,
  children,
}: RadioCardProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  return (
    <Card
      variant="listItem"
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabels(title, subtitle)}
      onPress={onPress}
      disabled={disabled}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.row}>
        {!hasLargeText && leading}
        <RowText
          title={title}
          subtitle={subtitle}
          titleWeight="semibold"
          titleColor={disabled ? 'tertiary' : 'primary'}
        />
        {(isSelected || !disabled) && (
          <RadioIndicator isSelected={isSelected} />
        )}
      </View>
      {children && <View style={styles.panel}>{children}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing, radii }) => ({
  card: {
    minHeight: 66,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  panel: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.background,
  },
  selected: {
    // The padding compensates for the wider border, so that the content does not move.
    paddingHorizontal: spacing.row - 1,
    paddingVertical: spacing.sm - 1,
    borderWidth: 2,
    borderColor: colors.accentGraphic,
    backgroundColor: tones.accent.tint,
  },
}));
