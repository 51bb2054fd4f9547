import AsyncStorage from '@react-native-async-storage/async-storage';
import {randomUUID} from 'expo-crypto';
import notifee, {EventType, type Event} from 'react-native-notify-kit';
import type {PushPayload} from '../../api/generatedApi';
import type {PushService} from '../../types/notifications';
import {buildAlertNotification, parsePayload} from './content';
import type {EnqueueTask} from './taskQueue';

const DEVICE_TOKEN_KEY = 'deviceToken';

type PayloadListener = (payload: PushPayload) => void;

async function loadDeviceToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(DEVICE_TOKEN_KEY);
  if (storedToken !== null) {
    return storedToken;
  }
  const token = randomUUID();
  await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

export function createPushService(enqueueTask: EnqueueTask): PushService {
  const messageListeners = new Set<PayloadListener>();
  const openListeners = new Set<PayloadListener>();
  let pendingOpenPayload: PushPayload | null = null;

  function flushPendingOpen() {
    const payload = pendingOpenPayload;
    if (payload && openListeners.size > 0) {
      pendingOpenPayload = null;
      openListeners.forEach(listener => listener(payload));
    }
  }

  async function handleEvent({type, detail}: Event) {
    if (type === EventType.PRESS) {
      pendingOpenPayload = parsePayload(detail.notification);
      flushPendingOpen();
    }
  }

  // A tap reaches exactly one of these handlers. Both platforms buffer it until
  // JavaScript has started, so `getInitialNotification` would report it a second time.
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    register: () => enqueueTask(loadDeviceToken),
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      flushPendingOpen();
      return () => openListeners.delete(listener);
    },
    deliver(message) {
      messageListeners.forEach(listener => listener(message.payload));
      return enqueueTask(async () => {
        await notifee.cancelTriggerNotification(message.id);
        await notifee.displayNotification(buildAlertNotification(message));
      });
    },
  };
}
