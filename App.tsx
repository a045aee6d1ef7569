import { AppProviders } from './src/context/AppProviders';
import { SessionUploads } from './src/context/SessionUploads';
import { AppNavigationContainer } from './src/navigation/AppNavigationContainer';
import { AppStack } from './src/navigation/AppStack';
import type { DeviceServices } from './src/services/types';

export function App({ services }: { services: DeviceServices }) {
  return (
    <AppProviders services={services}>
      <SessionUploads />
      <AppNavigationContainer>
        <AppStack />
      </AppNavigationContainer>
    </AppProviders>
  );
}
