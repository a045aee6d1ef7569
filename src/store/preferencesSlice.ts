import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/languages';
import type { Appearance } from '../theme/ThemeProvider';

interface PreferencesState {
  appearance: Appearance;
  /** Null follows the phone's language. */
  language: Language | null;
  isAppLockEnabled: boolean;
  appLockDelaySeconds: number;
}

export const DEFAULT_APP_LOCK = {
  isAppLockEnabled: false,
  appLockDelaySeconds: 60,
};

const initialState: PreferencesState = {
  appearance: 'system',
  language: null,
  ...DEFAULT_APP_LOCK,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceSelected(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    appLockSwitched(state, action: PayloadAction<boolean>) {
      state.isAppLockEnabled = action.payload;
    },
    appLockDelaySelected(state, action: PayloadAction<number>) {
      state.appLockDelaySeconds = action.payload;
    },
  },
});

export const {
  appearanceSelected,
  languageSelected,
  appLockSwitched,
  appLockDelaySelected,
} = preferencesSlice.actions;
