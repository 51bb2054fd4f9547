import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import type {KeepAwake} from '../types/dependencies';

/** Android rejects both calls once the activity is destroyed, when no window needs the flag. */
function ignoreMissingActivity() {}

export const keepAwake: KeepAwake = {
  activate(tag) {
    activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    };
  },
};
