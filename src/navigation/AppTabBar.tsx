import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePostboxCounts } from '../api/documents';
import { useOverdueCount } from '../api/invoices';
import { IconButton } from '../components/ui/IconButton';
import { AddSheet } from '../components/uploads/AddSheet';
import { useBottomToasts } from '../hooks/useBottomToasts';
import { useDisclosure } from '../hooks/useDisclosure';
import { useHasPermission } from '../hooks/useHasPermission';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { type TabBadge, TabBarItem } from './TabBarItem';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const BAR_HEIGHT = 56;
const ADD_BUTTON_SIZE = 48;

const TABS = {
  Postbox: { labelKey: 'common.tabs.postbox', icon: 'mail' },
  Invoices: { labelKey: 'common.tabs.invoices', icon: 'receipt' },
  Archive: { labelKey: 'common.tabs.archive', icon: 'archive' },
  Settings: { labelKey: 'common.tabs.settings', icon: 'settings' },
} as const satisfies Record<TabName, object>;

function useTabBadges(): Partial<Record<TabName, TabBadge>> {
  const { t } = useTranslation();
  const unreadCount = usePostboxCounts().count;
  const overdueCount = useOverdueCount();

  return {
    Postbox: {
      count: unreadCount,
      tone: 'accent',
      label: t('common.tabs.unreadCount', { count: unreadCount }),
    },
    Invoices: {
      count: overdueCount,
      tone: 'danger',
      label: t('common.tabs.overdueCount', { count: overdueCount }),
    },
  };
}

export function AppTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = useTabBadges();
  const canChange = useHasPermission('change_content');
  const addSheet = useDisclosure();
  const paddingBottom = Math.max(insets.bottom, spacing.sm);

  useBottomToasts(BAR_HEIGHT + paddingBottom);

  const items = state.routes.map((route, index) => {
    const name = route.name as TabName;
    const { labelKey, icon } = TABS[name];
    const isSelected = index === state.index;

    function selectTab() {
      // `useScrollToTop` listens for this event.
      navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    }

    return (
      <TabBarItem
        key={route.key}
        label={t(labelKey)}
        icon={isSelected ? icon : `${icon}-outline`}
        badge={badges[name]}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View role="tablist" style={styles.tabs}>
        <View style={[styles.half, canChange && styles.besideAddButton]}>
          {items.slice(0, 2)}
        </View>
        <View style={[styles.half, canChange && styles.besideAddButton]}>
          {items.slice(2)}
        </View>
      </View>
      {canChange && (
        <View style={styles.addButton}>
          <IconButton
            icon="add"
            label={t('common.tabs.add')}
            variant="filled"
            size={ADD_BUTTON_SIZE}
            iconSize={28}
            onPress={addSheet.open}
          />
        </View>
      )}
      {addSheet.isOpen && <AddSheet onClose={addSheet.close} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  half: { width: '50%', flexDirection: 'row' },
  besideAddButton: { width: '41%' },
  addButton: {
    position: 'absolute',
    top: (BAR_HEIGHT - ADD_BUTTON_SIZE) / 2,
    alignSelf: 'center',
  },
}));
