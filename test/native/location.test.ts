import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
} from 'expo-location';
import {Linking, Platform} from 'react-native';
import {location} from '../../src/native/location';

jest.mock('expo-location', () => ({
  Accuracy: {High: 4},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
}));

function stubPosition({accuracy = 12, mocked} = {}) {
  getCurrentPositionAsync.mockResolvedValue({
    coords: {latitude: 37.33548, longitude: -121.89303, accuracy},
    timestamp: 1_799_524_800_000,
    mocked,
  });
}

test.each([
  [{granted: true, ios: {accuracy: 'full'}}, 'precise'],
  [{granted: true, ios: {accuracy: 'reduced'}}, 'approximate'],
  [{granted: false, ios: {accuracy: 'reduced'}}, 'denied'],
  [{granted: true, android: {accuracy: 'fine'}}, 'precise'],
  [{granted: true, android: {accuracy: 'coarse'}}, 'approximate'],
  [{granted: false, android: {accuracy: 'none'}}, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expectedPermission);
});

test('converts a position to a fix', async () => {
  stubPosition();

  expect(await location.readFix()).toEqual({
    lat: 37.33548,
    lng: -121.89303,
    accuracy: 12,
    timestamp: 1_799_524_800_000,
    isMocked: false,
  });
});

test('flags a mocked position', async () => {
  stubPosition({mocked: true});

  expect(await location.readFix()).toMatchObject({isMocked: true});
});

test('treats a negative accuracy as unknown', async () => {
  stubPosition({accuracy: -1});

  expect(await location.readFix()).toMatchObject({accuracy: null});
});

test('opens the location switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await location.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
