import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types/dependencies';

export const haptics: Haptics = {
  // An assignment vibrates even where touch feedback is unsupported or off.
  triggerAlert: () =>
    trigger('notificationWarning', {
      enableVibrateFallback: true,
      ignoreAndroidSystemSettings: true,
    }),
  triggerSelection: () => trigger('selection'),
};
