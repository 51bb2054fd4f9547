import {existsSync, readFileSync} from 'node:fs';
import {dependencies, version} from '../../package.json';
import {typography} from '../../src/theme/typography';

const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Turnbloom/Info.plist';
const IOS_USAGE_KEYS = [
  'NSLocationWhenInUseUsageDescription',
  'NSLocalNetworkUsageDescription',
  // The App Store requires this key because expo-location links Core Motion.
  'NSMotionUsageDescription',
];

function readText(path) {
  return readFileSync(path, 'utf8');
}

function readPermissions(manifestPath) {
  const elements = readText(manifestPath).match(/<uses-permission[^>]*>/g);
  return (elements ?? []).map(element => ({
    name: element.match(/android:name="[\w.]*\.(\w+)"/)[1],
    isRemoved: element.includes('tools:node="remove"'),
  }));
}

function readUsageKeys(path) {
  return readText(path).match(/NS\w+UsageDescription/g);
}

test('Android requests exactly the permissions in use', () => {
  const names = readPermissions(APP_MANIFEST)
    .filter(({isRemoved}) => !isRemoved)
    .map(({name}) => name);

  expect(names).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
    'ACCESS_NOTIFICATION_POLICY',
    'VIBRATE',
    'WAKE_LOCK',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
  ]);
});

test("the Android manifest lists or removes every library's permission", () => {
  const libraryNames = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .flatMap(readPermissions)
    .map(({name}) => name);

  const appNames = readPermissions(APP_MANIFEST).map(({name}) => name);

  expect(libraryNames).not.toEqual([]);
  expect(libraryNames.filter(name => !appNames.includes(name))).toEqual([]);
});

test('iOS declares exactly the required usage descriptions', () => {
  expect(readUsageKeys(INFO_PLIST)).toEqual(IOS_USAGE_KEYS);
});

test.each(['en', 'vi', 'es'])(
  'iOS has every usage description in %s',
  language => {
    const path = `ios/Turnbloom/Supporting/${language}.lproj/InfoPlist.strings`;

    expect(readUsageKeys(path)).toEqual(IOS_USAGE_KEYS);
  },
);

test.each([
  ...new Set(Object.values(typography).map(({fontFamily}) => fontFamily)),
])('both projects include the font %s', fontFamily => {
  const fileName = `${fontFamily}.ttf`;
  const androidFont = readFileSync(
    `android/app/src/main/assets/fonts/${fileName}`,
  );

  expect(androidFont.equals(readFileSync(`src/assets/fonts/${fileName}`))).toBe(
    true,
  );
  expect(readText(INFO_PLIST)).toContain(`<string>${fileName}</string>`);
});

test('both projects have the version in package.json', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(readText(INFO_PLIST)).toContain(`<string>${version}</string>`);
});
