import type {RootState} from '../store';

export const selectChosenLanguage = (state: RootState) =>
  state.settings.language;
