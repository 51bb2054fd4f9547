import {nanoid} from '@reduxjs/toolkit';
import type {PushPayload} from '../../src/api/generatedApi';
import type {
  NotificationService,
  PushMessage,
  PushService,
} from '../../src/types/notifications';
import type {SimulatedPhone} from './simulatedPhone';

export function createPushService(phone: SimulatedPhone): PushService {
  const token = nanoid();
  const messageListeners = new Set<(payload: PushPayload) => void>();
  return {
    register: async () => token,
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onOpen(listener) {
      function reportTap() {
        const payload = phone.state.tappedNotification;
        if (payload) {
          phone.update({tappedNotification: null});
          listener(payload);
        }
      }
      reportTap();
      return phone.subscribe(reportTap);
    },
    async deliver(message) {
      messageListeners.forEach(listener => listener(message.payload));
      const {notificationPermission, notifications, scheduledNotifications} =
        phone.state;
      const hasOtherId = ({id}: PushMessage) => id !== message.id;
      if (notificationPermission === 'granted') {
        phone.update({
          notifications: [...notifications.filter(hasOtherId), message],
          scheduledNotifications: scheduledNotifications.filter(hasOtherId),
        });
      }
    },
  };
}

export function createNotificationService(
  phone: SimulatedPhone,
): NotificationService {
  return {
    getPermission: async () => phone.state.notificationPermission,
    async requestPermission() {
      const {notificationPermission, notificationPromptAnswer} = phone.state;
      if (notificationPermission === 'undetermined') {
        phone.update({notificationPermission: notificationPromptAnswer});
      }
      return phone.state.notificationPermission;
    },
    openSettings: async () =>
      phone.update({
        openedSettings: [...phone.state.openedSettings, 'notifications'],
      }),
    configureChannels: async () => {},
    replaceScheduled: async scheduledNotifications =>
      phone.update({scheduledNotifications}),
    clearAll: async () =>
      phone.update({notifications: [], scheduledNotifications: []}),
    async startBackgroundConnection(backgroundConnection) {
      if (phone.state.platform === 'android') {
        phone.update({backgroundConnection});
      }
    },
    stopBackgroundConnection: async () =>
      phone.update({backgroundConnection: null}),
  };
}
