import AsyncStorage from '@react-native-async-storage/async-storage';
import {createTransport} from '../api/transport';
import type {AppDependencies} from '../types/dependencies';
import {device} from './device';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {location} from './location';
import {createNetworkStatus} from './networkStatus';
import {createNotificationService} from './notifications/notificationService';
import {createPushService} from './notifications/pushService';
import {createTaskQueue} from './notifications/taskQueue';
import {sharing} from './sharing';
import {tokenStorage} from './tokenStorage';
import {createNativeViews} from './views/nativeViews';

interface BuildSettings {
  apiUrl: string;
  googleMapsApiKey?: string;
}

/** Call once, at startup: it registers the process-wide notification handlers. */
export function createNativeDependencies({
  apiUrl,
  googleMapsApiKey,
}: BuildSettings): AppDependencies {
  const enqueueTask = createTaskQueue();
  return {
    ...createTransport(apiUrl),
    tokenStorage,
    keyValueStorage: AsyncStorage,
    networkStatus: createNetworkStatus(),
    location,
    haptics,
    pushService: createPushService(enqueueTask),
    notifications: createNotificationService(enqueueTask),
    keepAwake,
    sharing,
    device,
    views: createNativeViews(googleMapsApiKey),
  };
}
