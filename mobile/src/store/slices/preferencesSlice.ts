import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isSessionChange } from './sessionSlice';

export type ThemePreference = 'system' | 'light' | 'dark';
export type WidgetId = 'mode' | 'devices' | 'events';

export interface WidgetSetting {
  id: WidgetId;
  visible: boolean;
}

export interface Preferences {
  theme: ThemePreference;
  /** Null uses `AppServices.defaultServerUrl`. */
  serverUrl: string | null;
  /** A location id, `ALL_LOCATIONS`, or null before the first choice. */
  locationSelection: string | null;
  /** In display order. */
  widgets: WidgetSetting[];
  isEmergencyButtonVisible: boolean;
  shouldOfferPasskey: boolean;
  shouldOfferNotifications: boolean;
  /** By hub id, the public keys that this phone verified against a pairing code. */
  hubPublicKeys: Record<string, string>;
}

export const ALL_LOCATIONS = 'all';

const initialState: Preferences = {
  theme: 'system',
  serverUrl: null,
  locationSelection: null,
  widgets: [
    { id: 'mode', visible: true },
    { id: 'devices', visible: true },
    { id: 'events', visible: true },
  ],
  isEmergencyButtonVisible: true,
  shouldOfferPasskey: false,
  shouldOfferNotifications: true,
  hubPublicKeys: {},
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSessionChange, ({ theme, serverUrl }) => ({
      ...initialState,
      theme,
      serverUrl,
    })),
});

export const { preferencesChanged } = preferencesSlice.actions;
