import { Appearance, TextInput } from 'react-native';

import { App } from '../App';
import { AppLoader } from '../src/providers/AppLoader';
import './phoneScreen.css';
import { connectAppStateSwitch } from './services/appState';
import {
  crashReporter,
  createBrowserServices,
  locale,
} from './services/createBrowserServices';

// BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// This restyles the keyboard and system dialogs, which the preview does not have.
Object.assign(Appearance, { setColorScheme() {} });

connectAppStateSwitch();

export function PhoneScreen() {
  return (
    <AppLoader
      loadServices={createBrowserServices}
      crashReporter={crashReporter}
      locale={locale}
    >
      {services => <App services={services} />}
    </AppLoader>
  );
}
