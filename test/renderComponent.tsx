import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { useOptionalActiveAccountId } from '../src/context/ActiveAccountIdContext';
import { useSession } from '../src/context/SessionContext';
import { AppNavigationContainer } from '../src/navigation/AppNavigationContainer';
import { navigationRef } from '../src/navigation/navigationRef';
import { AppProviders } from '../src/providers/AppProviders';
import { type AppOptions, prepareApp } from './prepareApp';

const Stack = createNativeStackNavigator();

interface SingleScreenProps {
  children: ReactNode;
}

function SingleScreen({ children }: SingleScreenProps) {
  const { session } = useSession();
  const accountId = useOptionalActiveAccountId();

  if (session && accountId === null) {
    return null;
  }
  return (
    <AppNavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </AppNavigationContainer>
  );
}

/** Renders `element` as the only screen, inside the app's providers. */
export async function renderComponent(
  element: ReactNode,
  options: AppOptions = {},
) {
  const context = await prepareApp(options);
  const { unmount } = render(
    <AppProviders services={context.services}>
      <SingleScreen>{element}</SingleScreen>
    </AppProviders>,
  );

  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { ...context, unmount };
}
