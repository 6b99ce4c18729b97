import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/i18n/language';

import { accountCleared } from './actions';

/** Null shares until she turns it off. */
export type ShareDurationS = 3600 | 14400 | null;

export interface Settings {
  language: Language;
  shareDurationS: ShareDurationS;
  isCountdownEnabled: boolean;
  recentStopIds: string[];
  tripWatcherIds: string[];
  hasSeenBackgroundDisclosure: boolean;
}

const initialState: Settings = {
  language: 'en',
  shareDurationS: 3600,
  isCountdownEnabled: true,
  recentStopIds: [],
  tripWatcherIds: [],
  hasSeenBackgroundDisclosure: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(accountCleared, ({ language }) => ({ ...initialState, language })),
});

export const { settingsChanged } = settingsSlice.actions;
