import {Linking, Platform} from 'react-native';
import notifee, {
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type {
  NotificationPermission,
  NotificationService,
} from '../../types/notifications';
import {
  buildAlertNotification,
  buildChannels,
  buildConnectionNotification,
} from './content';
import type {EnqueueTask} from './taskQueue';

/** The library rejects a trigger time that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2000;

function parsePermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'granted';
  }
}

export function createNotificationService(
  enqueueTask: EnqueueTask,
): NotificationService {
  let isServiceRunning = false;

  // While this task is pending, Android keeps JavaScript timers running in the
  // background. `stopForegroundService` ends the service.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    getPermission: () =>
      notifee.getNotificationSettings().then(parsePermission),
    requestPermission: () => notifee.requestPermission().then(parsePermission),
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    configureChannels: names =>
      enqueueTask(() => notifee.createChannels(buildChannels(names))),
    replaceScheduled: messages =>
      enqueueTask(async () => {
        await notifee.cancelTriggerNotifications();
        for (const {delayMs, ...message} of messages) {
          await notifee.createTriggerNotification(
            buildAlertNotification(message),
            {
              type: TriggerType.TIMESTAMP,
              timestamp: Date.now() + Math.max(delayMs, MIN_TRIGGER_DELAY_MS),
            },
          );
        }
      }),
    clearAll: () => enqueueTask(() => notifee.cancelAllNotifications()),
    startBackgroundConnection: text =>
      enqueueTask(async () => {
        if (Platform.OS === 'android') {
          await notifee.displayNotification(buildConnectionNotification(text));
          isServiceRunning = true;
        }
      }),
    stopBackgroundConnection: () =>
      enqueueTask(async () => {
        // Stopping a service that is not running starts it first, and Android
        // terminates an app that does so from the background.
        if (isServiceRunning) {
          await notifee.stopForegroundService();
          isServiceRunning = false;
        }
      }),
  };
}
