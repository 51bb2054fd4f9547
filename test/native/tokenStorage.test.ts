import {setGenericPassword} from 'react-native-keychain';
import {tokenStorage} from '../../src/native/tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      credentials.set(service, {username, password}),
    ),
    getGenericPassword: async ({service}) => credentials.get(service) ?? false,
    resetGenericPassword: async ({service}) => credentials.delete(service),
  };
});

beforeEach(() => tokenStorage.writeToken('session-token'));

test('reads the written token', async () => {
  expect(await tokenStorage.readToken()).toBe('session-token');
});

test('reads null after the token is cleared', async () => {
  await tokenStorage.clearToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('keeps the token readable while the phone is locked', () => {
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});
