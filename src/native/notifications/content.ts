import {Platform} from 'react-native';
import {
  AndroidCategory,
  AndroidImportance,
  type AndroidChannel,
  type Notification,
} from 'react-native-notify-kit';
import type {PushPayload} from '../../api/generatedApi';
import {colors} from '../../theme/colors';
import type {
  ChannelNames,
  NotificationText,
  PushMessage,
} from '../../types/notifications';

const ALERTS_CHANNEL_ID = 'alerts';
const CONNECTION_CHANNEL_ID = 'connection';
const ANDROID_APPEARANCE = {
  smallIcon: 'ic_notification',
  color: colors.primary,
};
const ALERT_VIBRATION_PATTERN_MS = [100, 400, 200, 400];

/** The library parses Android text as HTML, which would alter a label such as "Kim <VIP>". */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Android fixes a channel's sound and importance at creation; changing them needs a new id. */
export function buildChannels(names: ChannelNames): AndroidChannel[] {
  return [
    {
      id: ALERTS_CHANNEL_ID,
      name: names.alerts,
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibrationPattern: ALERT_VIBRATION_PATTERN_MS,
    },
    {
      id: CONNECTION_CHANNEL_ID,
      name: names.connection,
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    },
  ];
}

export function buildAlertNotification({
  id,
  title,
  body,
  payload,
}: PushMessage): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {payload: JSON.stringify(payload)},
    android: {
      ...ANDROID_APPEARANCE,
      channelId: ALERTS_CHANNEL_ID,
      showTimestamp: true,
      // Android 7 has no channels and reads these from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      vibrationPattern: ALERT_VIBRATION_PATTERN_MS,
    },
    ios: {
      sound: 'default',
      foregroundPresentationOptions: {
        // The open app shows its own banner for an assignment.
        banner: payload.type !== 'turn.assigned',
        list: true,
        sound: true,
      },
    },
  };
}

export function buildConnectionNotification({
  title,
  body,
}: NotificationText): Notification {
  return {
    id: 'connection',
    title: escapeText(title),
    body: escapeText(body),
    android: {
      ...ANDROID_APPEARANCE,
      channelId: CONNECTION_CHANNEL_ID,
      category: AndroidCategory.SERVICE,
      importance: AndroidImportance.LOW,
      asForegroundService: true,
      autoCancel: false,
    },
  };
}

/** Returns null for the connection notification, which has no payload. */
export function parsePayload(notification?: Notification): PushPayload | null {
  const json = notification?.data?.payload;
  return typeof json === 'string' ? JSON.parse(json) : null;
}
