import { AppProviders } from './src/context/AppProviders';
import { AppNavigationContainer } from './src/navigation/AppNavigationContainer';
import { AppStack } from './src/navigation/AppStack';
import type { DeviceServices } from './src/services/types';

export function App({ services }: { services: DeviceServices }) {
  return (
    <AppProviders services={services}>
      <AppNavigationContainer>
        <AppStack />
      </AppNavigationContainer>
    </AppProviders>
  );
}
