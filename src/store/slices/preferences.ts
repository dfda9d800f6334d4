import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Locale } from '../../domain/types';
import type { NotificationPermission } from '../../services/SystemNotifications';

export type LanguagePreference = 'system' | Locale;
export type ThemePreference = 'system' | 'light' | 'dark';

type PermissionBanner = Exclude<NotificationPermission, 'granted'>;

interface PreferencesState {
  language: LanguagePreference;
  theme: ThemePreference;
  /** The banners about the notification permission that never show again. */
  retiredPermissionBanners: PermissionBanner[];
}

const initialState: PreferencesState = {
  language: 'system',
  theme: 'system',
  retiredPermissionBanners: [],
};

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
    permissionBannerRetired(state, { payload }: PayloadAction<PermissionBanner>) {
      state.retiredPermissionBanners = [...new Set([...state.retiredPermissionBanners, payload])];
    },
  },
});

export const { languageSelected, themeSelected, permissionBannerRetired } =
  preferencesSlice.actions;
