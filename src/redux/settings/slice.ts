import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language} from '../../i18n/languages';

export interface SettingsState {
  /** Null follows the phone's language. */
  language: Language | null;
}

const initialState: SettingsState = {language: null};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(state, {payload}: PayloadAction<Language | null>) {
      state.language = payload;
    },
  },
});

export const {languageChosen} = settingsSlice.actions;
