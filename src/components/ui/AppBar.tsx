import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../api/useIsOnline';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { maxFontScales, sizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { OfflineIndicator } from './OfflineIndicator';

interface AppBarProps {
  title?: string;
  /** `tab` has a large title and no back button. `plain` has no fill or border. */
  variant?: 'stack' | 'tab' | 'plain';
  backIcon?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Rows below the title, such as a search field. */
  children?: ReactNode;
}

export function AppBar({
  title,
  variant = 'stack',
  backIcon = variant === 'tab' ? 'none' : 'back',
  onBack,
  actions,
  children,
}: AppBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isTab = variant === 'tab';

  return (
    <View style={variant !== 'plain' && styles.filledBar}>
      {isOnline ? (
        <View style={{ height: insets.top }} />
      ) : (
        <OfflineIndicator />
      )}
      <View style={[styles.titleRow, isTab && styles.tabTitleRow]}>
        {backIcon !== 'none' && (
          <IconButton
            icon={backIcon === 'back' ? 'chevron-back' : 'close'}
            label={backIcon === 'back' ? t('common.back') : t('common.close')}
            onPress={onBack ?? navigation.goBack}
            style={styles.backButton}
          />
        )}
        {title ? (
          <AppText
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            weight={isTab ? 'bold' : 'semibold'}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.bar}
            style={[styles.title, isTab && styles.tabTitle]}
          >
            {title}
          </AppText>
        ) : null}
        <View style={[styles.actions, isTab && styles.tabActions]}>
          {actions}
        </View>
      </View>
      {children ? <View style={styles.extraRows}>{children}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  filledBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: sizes.appBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  tabTitleRow: { paddingRight: spacing.md },
  backButton: { marginLeft: -spacing.row, marginRight: spacing.xs },
  title: { flexShrink: 1, marginRight: spacing.sm },
  tabTitle: { flexShrink: 0 },
  actions: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  tabActions: { flexShrink: 1 },
  extraRows: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.row,
  },
}));
