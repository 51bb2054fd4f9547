import type {DeviceInfo} from '../../types/dependencies';
import type {RootState} from '../store';

export const selectChosenLanguage = (state: RootState) =>
  state.settings.language;

/** The default is on for iOS, where a locked phone receives no turns. */
export const selectIsKeepAwakeEnabled = (
  state: RootState,
  platform: DeviceInfo['platform'],
) => state.settings.isKeepAwakeEnabled ?? platform === 'ios';

export const selectIsPermissionPromptDismissed = (state: RootState) =>
  state.settings.isPermissionPromptDismissed;
