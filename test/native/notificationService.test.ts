import {Linking, Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import {createNotificationService} from '../../src/native/notifications/notificationService';
import {createTaskQueue} from '../../src/native/notifications/taskQueue';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOW_MS = Date.parse('2027-01-09T20:00:00Z');
const text = {title: 'Clocked in', body: 'Waiting for turns'};
const breakMessage = {
  id: 'break.ended',
  title: 'Break over',
  body: 'You are back in the rotation',
  payload: {type: 'break.ended'},
  delayMs: 60_000,
};

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  jest.replaceProperty(Platform, 'OS', 'android');
  notifications = createNotificationService(createTaskQueue());
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('maps the status %s to %s', async (statusName, expectedPermission) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[statusName],
  });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test("opens the app's settings on iOS, where the library call does nothing", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await notifications.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('posts alerts to a high-importance channel with a sound', async () => {
  await notifications.configureChannels({alerts: 'Turns', connection: 'Shift'});
  await notifications.replaceScheduled([breakMessage]);

  const [channels] = notifee.createChannels.mock.lastCall;
  const [{android}] = notifee.createTriggerNotification.mock.lastCall;
  expect(channels.find(({id}) => id === android.channelId)).toMatchObject({
    name: 'Turns',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
});

describe('replaceScheduled', () => {
  test('schedules a message after its delay', async () => {
    await notifications.replaceScheduled([breakMessage]);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.timestamp).toBe(NOW_MS + 60_000);
  });

  test('schedules an overdue message in the future', async () => {
    await notifications.replaceScheduled([{...breakMessage, delayMs: -500}]);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.timestamp).toBeGreaterThan(NOW_MS);
  });

  test('keeps only the messages of the last concurrent call', async () => {
    const scheduledIds = new Set();
    notifee.cancelTriggerNotifications.mockImplementation(async () =>
      scheduledIds.clear(),
    );
    notifee.createTriggerNotification.mockImplementation(async ({id}) =>
      scheduledIds.add(id),
    );

    await Promise.all([
      notifications.replaceScheduled([{...breakMessage, id: 'first'}]),
      notifications.replaceScheduled([{...breakMessage, id: 'second'}]),
    ]);

    expect([...scheduledIds]).toEqual(['second']);
  });

  test('runs after an earlier call has failed', async () => {
    notifee.cancelAllNotifications.mockRejectedValueOnce(new Error('Failed'));
    await expect(notifications.clearAll()).rejects.toThrow('Failed');

    await notifications.replaceScheduled([breakMessage]);

    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

describe('background connection', () => {
  test('registers the service task at startup', () => {
    expect(notifee.registerForegroundService).toHaveBeenCalledTimes(1);
  });

  test('starts a foreground service on Android', async () => {
    await notifications.startBackgroundConnection(text);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...text,
      android: {asForegroundService: true},
    });
  });

  test('displays nothing on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await notifications.startBackgroundConnection(text);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  test('stops a service whose start was still pending', async () => {
    await Promise.all([
      notifications.startBackgroundConnection(text),
      notifications.stopBackgroundConnection(),
    ]);

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('does not stop a service that is not running', async () => {
    await notifications.stopBackgroundConnection();

    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });
});
