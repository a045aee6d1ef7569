import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../i18n/languages';
import type { Appearance } from '../theme/ThemeProvider';

interface PreferencesState {
  appearance: Appearance;
  /** Null follows the phone's language. */
  language: Language | null;
}

const initialState: PreferencesState = { appearance: 'system', language: null };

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
  },
});

export const { appearanceSelected, languageSelected } =
  preferencesSlice.actions;
