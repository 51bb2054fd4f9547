import type {PushPayload} from '../../src/api/generatedApi';
import type {LocationPermission} from '../../src/types/location';
import type {
  NotificationPermission,
  NotificationText,
  PushMessage,
} from '../../src/types/notifications';

/** The OS settings that the app reads, and a record of what it asked the OS to do. */
export interface PhoneState {
  platform: 'ios' | 'android';
  languageTags: string[];
  timeZone: string;
  locationPermission: LocationPermission;
  isLocationEnabled: boolean;
  /** Null makes the location request hang. */
  fix: {lat: number; lng: number; accuracy: number | null} | null;
  fixAgeMs: number;
  isFixMocked: boolean;
  notificationPermission: NotificationPermission;
  /** The answer to the OS prompt while the permission is undetermined. */
  notificationPromptAnswer: 'granted' | 'denied';
  notifications: PushMessage[];
  scheduledNotifications: (PushMessage & {delayMs: number})[];
  /** Set it to simulate a tap on a notification. */
  tappedNotification: PushPayload | null;
  backgroundConnection: NotificationText | null;
  alertHapticCount: number;
  keepAwakeTags: string[];
  sharedItems: {fileName: string | null; text: string}[];
  openedSettings: ('app' | 'location' | 'notifications')[];
}

export const INITIAL_PHONE_STATE: PhoneState = {
  platform: 'ios',
  languageTags: ['en-US'],
  timeZone: 'America/Los_Angeles',
  locationPermission: 'precise',
  isLocationEnabled: true,
  // 40 m from the centre of the demo salon.
  fix: {lat: 33.7458544, lng: -117.9543941, accuracy: 12},
  fixAgeMs: 0,
  isFixMocked: false,
  notificationPermission: 'granted',
  notificationPromptAnswer: 'granted',
  notifications: [],
  scheduledNotifications: [],
  tappedNotification: null,
  backgroundConnection: null,
  alertHapticCount: 0,
  keepAwakeTags: [],
  sharedItems: [],
  openedSettings: [],
};

export class SimulatedPhone {
  state: PhoneState;
  private readonly listeners = new Set<() => void>();

  constructor(state: Partial<PhoneState> = {}) {
    this.state = {...INITIAL_PHONE_STATE, ...state};
  }

  update(changes: Partial<PhoneState>): void {
    this.state = {...this.state, ...changes};
    this.listeners.forEach(listener => listener());
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
