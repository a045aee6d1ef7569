import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales } from '../../theme/tokens';
import { formatShortTimestamp } from '../../utils/dates';
import { AppText } from './AppText';
import { DataUpdateTimeContext } from './dataUpdateTime';
import { Icon } from './Icon';

export function OfflineIndicator() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { dataUpdatedAt } = useContext(DataUpdateTimeContext);

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <StatusBar barStyle="light-content" />
      <View accessible role="status" aria-live="polite" style={styles.row}>
        <Icon name="cloud-offline-outline" size={18} color="onFill" />
        <AppText
          variant="label"
          weight="semibold"
          color="onFill"
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {t('common.offline')}
        </AppText>
        {dataUpdatedAt > 0 && (
          <AppText
            variant="caption"
            weight="medium"
            color="onFill"
            align="right"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.lastUpdate}
          >
            {t('ui.lastUpdated', {
              time: formatShortTimestamp(new Date(dataUpdatedAt).toISOString()),
            })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones, spacing }) => ({
  bar: { backgroundColor: tones.danger.fill },
  row: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  lastUpdate: { flex: 1 },
}));
