import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color="tertiary" numberOfLines={4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton
        icon="close"
        label={t('common.close')}
        variant="muted"
        size={32}
        iconSize={20}
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  // Aligns the visible circle, not the larger touch target, with the sheet's padding.
  closeButton: { marginRight: -6 },
});
