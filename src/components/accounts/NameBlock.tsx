import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useIsNarrowLayout } from '../../theme/useIsNarrowLayout';
import { AppText } from '../ui/AppText';

export const NAME_BLOCK_AVATAR_SIZE = 56;

interface NameBlockProps {
  avatar: ReactNode;
  name: string;
  detail: string;
}

/** The head of a card that identifies a user or a business. */
export function NameBlock({ avatar, name, detail }: NameBlockProps) {
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={styles.row}>
      {!isNarrow && avatar}
      <View style={styles.texts}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="label" color="tertiary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  texts: { flex: 1, gap: spacing.xxs },
});
