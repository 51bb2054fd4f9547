import type {AxiosInstance} from 'axios';
import type {ComponentType} from 'react';
import type {Storage} from 'redux-persist';
import type {LocationService} from './location';
import type {NotificationService, PushService} from './notifications';
import type {
  DatePickerProps,
  GradientProps,
  TimePickerProps,
  ZoneMapProps,
} from './views';

export type Unsubscribe = () => void;

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(): void;
}

/** Opens a WebSocket to `path` on the server and returns a function that closes it. */
export type OpenSocket = (path: string, handlers: SocketHandlers) => () => void;

export interface NetworkStatus {
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Haptics {
  triggerAlert(): void;
  triggerSelection(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Each `tag` is independent. */
  activate(tag: string): Unsubscribe;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  /** Writes `text` to a UTF-8 file with a byte order mark and opens the share sheet. */
  shareCsvFile(fileName: string, text: string): Promise<void>;
}

export interface DeviceInfo {
  platform: 'ios' | 'android';
  appVersion: string;
  /** The phone's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  getTimeZone(): string;
  openAppSettings(): Promise<void>;
}

export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  /** Null where the build has no map provider; the zone is then drawn to scale. */
  ZoneMap: ComponentType<ZoneMapProps> | null;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** A dialog picker presents itself when it mounts; an inline picker needs a sheet around it. */
  pickerPresentation: 'dialog' | 'inline';
}

/** Everything that the app uses outside its own JavaScript. An entry point provides it. */
export interface AppDependencies {
  httpClient: AxiosInstance;
  openSocket: OpenSocket;
  tokenStorage: TokenStorage;
  keyValueStorage: Storage;
  networkStatus: NetworkStatus;
  location: LocationService;
  haptics: Haptics;
  pushService: PushService;
  notifications: NotificationService;
  keepAwake: KeepAwake;
  sharing: Sharing;
  device: DeviceInfo;
  views: NativeViews;
}
