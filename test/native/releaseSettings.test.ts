import {spawnSync} from 'node:child_process';

const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  ANDROID_KEYSTORE_PATH: '/keys/upload.keystore',
  ANDROID_KEYSTORE_PASSWORD: 'store-password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'key-password',
};

function runCheck(platform, overrides) {
  return spawnSync(
    process.execPath,
    ['scripts/checkReleaseSettings.mjs', platform],
    {env: {...RELEASE_ENVIRONMENT, ...overrides}, encoding: 'utf8'},
  );
}

test('accepts a complete Android environment', () => {
  expect(runCheck('android').status).toBe(0);
});

test('accepts an iOS environment with no Android keystore', () => {
  expect(runCheck('ios', {ANDROID_KEYSTORE_PATH: undefined}).status).toBe(0);
});

test.each([
  undefined,
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://api.example.com ',
  'https://api.example.com:port',
  'https://api.example.com?shop=1',
])('rejects the API address %p', apiUrl => {
  expect(runCheck('ios', {EXPO_PUBLIC_API_URL: apiUrl})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_API_URL'),
  });
});

test('names a missing Android signing variable', () => {
  expect(runCheck('android', {ANDROID_KEY_ALIAS: undefined})).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('ANDROID_KEY_ALIAS'),
  });
});
