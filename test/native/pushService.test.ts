import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {createPushService} from '../../src/native/notifications/pushService';
import {createTaskQueue} from '../../src/native/notifications/taskQueue';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => require('node:crypto'));

const payload = {
  type: 'turn.assigned',
  turnId: 'turn-1',
  serviceName: 'Gel Manicure',
  customerLabel: 'Kim',
};
const message = {id: 'turn-1', title: 'Your turn', body: 'Kim', payload};

let pushService;
let listener;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  pushService = createPushService(createTaskQueue());
  listener = jest.fn();
});

async function displayMessage(overrides) {
  await pushService.deliver({...message, ...overrides});
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(registration, type, notification) {
  const [handleEvent] = notifee[registration].mock.lastCall;
  return handleEvent({type, detail: {notification}});
}

describe('register', () => {
  test('returns the same token after a restart', async () => {
    const token = await pushService.register();

    expect(await createPushService(createTaskQueue()).register()).toBe(token);
  });

  test('returns one token to concurrent first calls', async () => {
    const [firstToken, secondToken] = await Promise.all([
      pushService.register(),
      pushService.register(),
    ]);

    expect(secondToken).toBe(firstToken);
  });

  test('returns a new token after a reinstall', async () => {
    const token = await pushService.register();
    await AsyncStorage.clear();

    expect(await pushService.register()).not.toBe(token);
  });
});

describe('deliver', () => {
  test('displays a notification with a sound', async () => {
    expect(await displayMessage()).toMatchObject({
      id: 'turn-1',
      title: 'Your turn',
      body: 'Kim',
      ios: {sound: 'default', foregroundPresentationOptions: {sound: true}},
    });
  });

  test('cancels a scheduled notification with the same id', async () => {
    await displayMessage();

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('turn-1');
  });

  test('calls message listeners even when the OS rejects the notification', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('Denied'));
    pushService.onMessage(listener);

    await expect(pushService.deliver(message)).rejects.toThrow('Denied');

    expect(listener).toHaveBeenCalledWith(payload);
  });

  test('skips an unsubscribed message listener', async () => {
    const unsubscribe = pushService.onMessage(listener);
    unsubscribe();

    await displayMessage();

    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ['android', 'Kim &lt;VIP> &amp;amp; Jo'],
    ['ios', 'Kim <VIP> &amp; Jo'],
  ])('preserves markup characters on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    const {body} = await displayMessage({body: 'Kim <VIP> &amp; Jo'});

    expect(body).toBe(expectedBody);
  });
});

describe('onOpen', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap that arrives through %s',
    async registration => {
      pushService.onOpen(listener);

      await emitEvent(registration, EventType.PRESS, await displayMessage());

      expect(listener.mock.calls).toEqual([[payload]]);
    },
  );

  test('reports a cold-start tap once, to the first listener', async () => {
    const notification = await displayMessage();
    await emitEvent('onBackgroundEvent', EventType.PRESS, notification);

    const unsubscribe = pushService.onOpen(listener);
    unsubscribe();
    pushService.onOpen(listener);

    expect(listener.mock.calls).toEqual([[payload]]);
  });

  test('ignores a dismissal', async () => {
    const notification = await displayMessage();
    pushService.onOpen(listener);

    await emitEvent('onForegroundEvent', EventType.DISMISSED, notification);

    expect(listener).not.toHaveBeenCalled();
  });

  test('ignores a tap on a notification with no payload', async () => {
    pushService.onOpen(listener);

    await emitEvent('onBackgroundEvent', EventType.PRESS, {id: 'connection'});

    expect(listener).not.toHaveBeenCalled();
  });
});
