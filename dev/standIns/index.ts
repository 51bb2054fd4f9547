import appConfig from '../../app.json';
import type {AppDependencies} from '../../src/types/dependencies';
import type {LocationService} from '../../src/types/location';
import {
  createNotificationService,
  createPushService,
} from './notificationStandIns';
import type {PhoneState, SimulatedPhone} from './simulatedPhone';

async function openSettings(
  phone: SimulatedPhone,
  screen: PhoneState['openedSettings'][0],
) {
  phone.update({openedSettings: [...phone.state.openedSettings, screen]});
}

function createLocationService(phone: SimulatedPhone): LocationService {
  return {
    getPermission: async () => phone.state.locationPermission,
    requestPermission: async () => phone.state.locationPermission,
    isEnabled: async () => phone.state.isLocationEnabled,
    readFix: () =>
      new Promise(resolve => {
        const {fix, fixAgeMs, isFixMocked: isMocked} = phone.state;
        if (fix) {
          resolve({...fix, timestamp: Date.now() - fixAgeMs, isMocked});
        }
      }),
    openLocationSettings: () => openSettings(phone, 'location'),
  };
}

/** Creates the device services that read and write `phone` in place of the OS. */
export function createDeviceStandIns(phone: SimulatedPhone) {
  const share = async (fileName: string | null, text: string) =>
    phone.update({sharedItems: [...phone.state.sharedItems, {fileName, text}]});

  return {
    location: createLocationService(phone),
    pushService: createPushService(phone),
    notifications: createNotificationService(phone),
    haptics: {
      triggerAlert: () =>
        phone.update({alertHapticCount: phone.state.alertHapticCount + 1}),
      triggerSelection() {},
    },
    keepAwake: {
      activate(tag) {
        const getOtherTags = () =>
          phone.state.keepAwakeTags.filter(otherTag => otherTag !== tag);
        phone.update({keepAwakeTags: [...getOtherTags(), tag]});
        return () => phone.update({keepAwakeTags: getOtherTags()});
      },
    },
    sharing: {shareText: text => share(null, text), shareCsvFile: share},
    device: {
      platform: phone.state.platform,
      appVersion: appConfig.expo.version,
      getLanguageTags: () => phone.state.languageTags,
      getTimeZone: () => phone.state.timeZone,
      openAppSettings: () => openSettings(phone, 'app'),
    },
  } satisfies Partial<AppDependencies>;
}
