import type { ComponentProps } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenBoundary } from '../components/ScreenBoundary';
import { useOptionalActiveAccountId } from '../context/ActiveAccountIdContext';
import { useSession } from '../context/SessionContext';
import { AccountPickerScreen } from '../screens/auth/AccountPickerScreen';
import { InvitationJoinScreen } from '../screens/auth/InvitationJoinScreen';
import { settingsScreens, userScreens } from './accountScreens';
import { AppTabs } from './AppTabs';
import { signedOutScreens } from './authScreens';
import { documentScreens } from './documentScreens';
import { paymentScreens } from './paymentScreens';
import { scanScreens } from './scanScreens';
import { Stack } from './stack';

type ScreenLayout = ComponentProps<typeof Stack.Navigator>['screenLayout'];

const renderScreenLayout: ScreenLayout = ({ navigation, route, children }) => (
  <ScreenBoundary canGoBack={navigation.getState().routes[0].key !== route.key}>
    {children}
  </ScreenBoundary>
);

/** The first screen of each state is its start: Welcome, the Account Picker or the tabs. */
export function AppStack() {
  const { session } = useSession();
  const accountId = useOptionalActiveAccountId();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      {!session && signedOutScreens}
      {session && accountId === null && (
        <Stack.Screen name="AccountPicker" component={AccountPickerScreen} />
      )}
      {accountId !== null && (
        <>
          <Stack.Screen name="Tabs" component={AppTabs} />
          {documentScreens}
          {paymentScreens}
          {scanScreens}
          {settingsScreens}
        </>
      )}
      {session && userScreens}
      <Stack.Screen
        name="InvitationJoin"
        component={InvitationJoinScreen}
        options={{ animation: 'fade' }}
      />
    </Stack.Navigator>
  );
}
