import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { joinLabels, RowText } from './RowText';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  onPress: () => void;
}

export function OptionCard({
  title,
  subtitle,
  leading,
  onPress,
}: OptionCardProps) {
  return (
    <Card
      variant="listItem"
      aria-label={joinLabels(title, subtitle)}
      onPress={onPress}
      style={styles.card}
    >
      {leading}
      <RowText title={title} subtitle={subtitle} titleWeight="semibold" />
      <Icon name="chevron-forward" size={18} color="tertiary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
});
