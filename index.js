// Installs crypto.getRandomValues, so it must be the first import.
import 'react-native-get-random-values';

import { useCallback } from 'react';
import { AppRegistry } from 'react-native';
import notifee from 'react-native-notify-kit';

import { App } from './App';
import { name as appName } from './app.json';
import { resolveApiUrl } from './src/config/apiUrl';
import { AppLoader } from './src/providers/AppLoader';
import { createCrashReporter } from './src/services/native/crashReporter';
import { createNativeServices } from './src/services/native/createNativeServices';
import { locale } from './src/services/native/locale';
import { handleNotificationEvent } from './src/services/native/notificationPresses';

const crashReporter = createCrashReporter();

// Android mounts the root component again when it recreates the activity.
let servicesPromise;

async function getServices(apiUrl) {
  servicesPromise ??= createNativeServices(
    resolveApiUrl(apiUrl, __DEV__),
    crashReporter,
  );
  try {
    return await servicesPromise;
  } catch (error) {
    servicesPromise = undefined;
    throw error;
  }
}

/** `apiUrl` is the COUVERT_API_URL build setting, passed by SceneDelegate and MainActivity. */
function NativeApp({ apiUrl }) {
  const loadServices = useCallback(() => getServices(apiUrl), [apiUrl]);
  return (
    <AppLoader
      loadServices={loadServices}
      crashReporter={crashReporter}
      locale={locale}
    >
      {services => <App services={services} />}
    </AppLoader>
  );
}

// Android also starts the bundle without the root component, for a notification's event.
notifee.onBackgroundEvent(handleNotificationEvent);
AppRegistry.registerComponent(appName, () => NativeApp);
