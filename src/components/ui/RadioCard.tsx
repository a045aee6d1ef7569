import type { ReactNode } from 'react';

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
}

export function RadioCard({
  title,
  subtitle,
  leading,
  isSelected,
  onPress,
  disabled = false,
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
      {!hasLargeText && leading}
      <RowText
        title={title}
        subtitle={subtitle}
        titleWeight="semibold"
        titleColor={disabled ? 'tertiary' : 'primary'}
      />
      {(isSelected || !disabled) && <RadioIndicator isSelected={isSelected} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones, spacing }) => ({
  card: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingVertical: spacing.sm,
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
