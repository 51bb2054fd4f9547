import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../i18n/languages';
import {sessionEnded} from '../session/slice';

export interface SettingsState {
  /** Null follows the phone's language. */
  language: Language | null;
  /** Null follows the platform's default. */
  isKeepAwakeEnabled: boolean | null;
  /** The sheet that asks for the notification permission appears once per session. */
  isPermissionPromptDismissed: boolean;
}

const initialState: SettingsState = {
  language: null,
  isKeepAwakeEnabled: null,
  isPermissionPromptDismissed: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(state, {payload}: PayloadAction<Language | null>) {
      state.language = payload;
    },
    keepAwakeChosen(state, {payload}: PayloadAction<boolean>) {
      state.isKeepAwakeEnabled = payload;
    },
    permissionPromptDismissed(state) {
      state.isPermissionPromptDismissed = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, state => {
      state.isPermissionPromptDismissed = false;
    });
  },
});

export const {languageChosen, keepAwakeChosen, permissionPromptDismissed} =
  settingsSlice.actions;
