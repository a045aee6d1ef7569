import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TranslationKey } from '../../i18n/types';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ListGroup } from './ListGroup';

export interface Fact {
  icon: IconName;
  textKey: TranslationKey;
}

interface FactListProps {
  facts: Fact[];
}

/** Lists the consequences of an action in its confirmation sheet. */
export function FactList({ facts }: FactListProps) {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {facts.map(({ icon, textKey }) => (
        <View key={textKey} style={styles.row}>
          <Icon name={icon} size={20} color="tertiary" />
          <AppText variant="label" style={styles.text}>
            {t(textKey)}
          </AppText>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.row,
  },
  text: { flex: 1 },
});
