import {getLocales} from 'expo-localization';
import {Linking, Platform} from 'react-native';
import {getVersion} from 'react-native-device-info';
import type {DeviceInfo} from '../types/dependencies';

export const device: DeviceInfo = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: getVersion(),
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  openAppSettings: () => Linking.openSettings(),
};
