import { Appearance, TextInput } from 'react-native';

import { App } from '../App';
import './phoneScreen.css';
import { createBrowserServices } from './services/createBrowserServices';

// BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// This restyles the keyboard and system dialogs, which the preview does not have.
Object.assign(Appearance, { setColorScheme() {} });

export async function createPhoneScreen() {
  return <App services={await createBrowserServices()} />;
}
