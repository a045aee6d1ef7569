import { AppNavigationContainer } from './src/navigation/AppNavigationContainer';
import { AppStack } from './src/navigation/AppStack';
import { AppProviders } from './src/providers/AppProviders';
import { SessionNotifications } from './src/providers/SessionNotifications';
import { SessionUploads } from './src/providers/SessionUploads';
import type { DeviceServices } from './src/services/types';

interface AppProps {
  services: DeviceServices;
}

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <SessionUploads />
      <SessionNotifications />
      <AppNavigationContainer>
        <AppStack />
      </AppNavigationContainer>
    </AppProviders>
  );
}
