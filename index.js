// Installs crypto.getRandomValues, so it must be the first import.
import 'react-native-get-random-values';

import { use } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { resolveApiUrl } from './src/config/apiUrl';
import { createNativeServices } from './src/services/native/createNativeServices';

let servicesPromise;

/** `apiUrl` is the COUVERT_API_URL build setting, passed by SceneDelegate and MainActivity. */
function NativeApp({ apiUrl }) {
  servicesPromise ??= createNativeServices(resolveApiUrl(apiUrl, __DEV__));
  return <App services={use(servicesPromise)} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
