import type {PushPayload} from '../api/generatedApi';
import type {Unsubscribe} from './dependencies';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  title: string;
  body: string;
}

export interface PushMessage extends NotificationText {
  /** A notification replaces an earlier or scheduled one with the same id. */
  id: string;
  payload: PushPayload;
}

export interface PushService {
  /** Returns this installation's device token. */
  register(): Promise<string>;
  onMessage(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Also reports, once, a tap that occurred before the listener was added, as on a cold start. */
  onOpen(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Takes a push from the live connection, calls the `onMessage` listeners and raises it in the OS. */
  deliver(message: PushMessage): Promise<void>;
}

export interface ChannelNames {
  alerts: string;
  connection: string;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Creates or renames the Android channels. It precedes the first notification. */
  configureChannels(names: ChannelNames): Promise<void>;
  /** Replaces all scheduled notifications. `delayMs` counts from now. */
  replaceScheduled(
    messages: (PushMessage & {delayMs: number})[],
  ): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  clearAll(): Promise<void>;
  /** Starts or updates the Android foreground service that keeps the live connection open. */
  startBackgroundConnection(text: NotificationText): Promise<void>;
  stopBackgroundConnection(): Promise<void>;
}
