import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Card, type CardProps } from './Card';
import { Icon } from './Icon';
import { joinLabels, RowText } from './RowText';

interface OptionCardProps extends Pick<
  CardProps,
  'disabled' | 'isConfirmation'
> {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  hasChevron?: boolean;
  isPending?: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  subtitle,
  leading,
  hasChevron = true,
  isPending = false,
  disabled = false,
  ...cardProps
}: OptionCardProps) {
  const { textColors } = useTheme();

  return (
    <Card
      variant="listItem"
      aria-label={joinLabels(title, subtitle)}
      aria-busy={isPending}
      disabled={disabled || isPending}
      style={styles.card}
      {...cardProps}
    >
      {leading}
      <RowText
        title={title}
        subtitle={subtitle}
        titleWeight="semibold"
        titleColor={disabled ? 'tertiary' : 'primary'}
      />
      {isPending && <ActivityIndicator aria-hidden color={textColors.accent} />}
      {!isPending && hasChevron && (
        <Icon name="chevron-forward" size={18} color="tertiary" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
});
