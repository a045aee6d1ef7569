import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { AppBackground } from '../components/AppBackground';
import { ServicesContext } from '../context/ServicesContext';
import { initializeI18n } from '../i18n/initializeI18n';
import { selectLanguage } from '../i18n/languages';
import { AppLinkListener } from '../navigation/AppLinkListener';
import type { DeviceServices } from '../services/types';
import { type AppStore, createAppStore } from '../store/store';
import { ActiveAccountProvider } from './ActiveAccountProvider';
import { ApiProvider } from './ApiProvider';
import { AppLockProvider } from './AppLockProvider';
import { LiveUpdatesProvider } from './LiveUpdatesProvider';
import { PreferencesProvider } from './PreferencesProvider';
import { SessionProvider } from './SessionProvider';
import { ToastProvider } from './ToastProvider';

interface AppProvidersProps {
  services: DeviceServices;
  children: ReactNode;
}

/** Loads the stored state and its language, which the first render needs. */
function initializeAppState({
  keyValueStore,
  locale,
}: DeviceServices): AppStore {
  const store = createAppStore(keyValueStore);
  const { language } = store.getState().preferences;
  initializeI18n(language ?? selectLanguage(locale.getPreferredLanguages()));
  return store;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const [store] = useState(() => initializeAppState(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <AppLinkListener />
              <PreferencesProvider>
                <AppBackground>
                  <SessionProvider>
                    <AppLockProvider>
                      <ToastProvider>
                        <ApiProvider>
                          <LiveUpdatesProvider>
                            <ActiveAccountProvider>
                              {children}
                            </ActiveAccountProvider>
                          </LiveUpdatesProvider>
                        </ApiProvider>
                      </ToastProvider>
                    </AppLockProvider>
                  </SessionProvider>
                </AppBackground>
              </PreferencesProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
