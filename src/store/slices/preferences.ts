import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Locale } from '../../domain/types';

export type LanguagePreference = 'system' | Locale;
export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  language: LanguagePreference;
  theme: ThemePreference;
}

const initialState: PreferencesState = { language: 'system', theme: 'system' };

/** Preferences belong to the device, so they outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, { payload }: PayloadAction<LanguagePreference>) {
      state.language = payload;
    },
    themeSelected(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
});

export const { languageSelected, themeSelected } = preferencesSlice.actions;
