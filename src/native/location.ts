import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';
import {Linking, Platform} from 'react-native';
import type {LocationPermission, LocationService} from '../types/location';

function parsePermission({
  granted,
  ios,
  android,
}: LocationPermissionResponse): LocationPermission {
  if (!granted) {
    return 'denied';
  }
  const isApproximate =
    ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'precise';
}

export const location: LocationService = {
  getPermission: () => getForegroundPermissionsAsync().then(parsePermission),
  requestPermission: () =>
    requestForegroundPermissionsAsync().then(parsePermission),
  isEnabled: hasServicesEnabledAsync,
  async readFix() {
    // `High` targets 10 m. `Highest` makes iOS wait much longer indoors.
    const {coords, timestamp, mocked} = await getCurrentPositionAsync({
      accuracy: Accuracy.High,
    });
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      // Core Location marks an invalid fix with a negative accuracy.
      accuracy:
        coords.accuracy !== null && coords.accuracy >= 0
          ? coords.accuracy
          : null,
      timestamp,
      isMocked: mocked ?? false,
    };
  },
  // iOS has no public link to the system-wide switch.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
