import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScreenBoundary } from '../components/ScreenBoundary';
import { ArchiveScreen } from '../screens/archive/ArchiveScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { PostboxScreen } from '../screens/postbox/PostboxScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AppTabBar } from './AppTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  const { state, descriptors } = props;
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;
  const style = StyleSheet.flatten(tabBarStyle ?? {});
  const isHidden = 'display' in style && style.display === 'none';
  return isHidden ? null : <AppTabBar {...props} />;
}

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

export function AppTabs() {
  return (
    <Tab.Navigator
      backBehavior="firstRoute"
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Postbox" component={PostboxScreen} />
      <Tab.Screen name="Invoices" component={InvoicesScreen} />
      <Tab.Screen name="Archive" component={ArchiveScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
