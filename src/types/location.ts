export type LocationPermission = 'precise' | 'approximate' | 'denied';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface DeviceFix extends Coordinates {
  accuracy: number | null;
  /** Epoch milliseconds on the phone's clock. */
  timestamp: number;
  isMocked: boolean;
}

export interface LocationService {
  /** Never prompts. A permission that was not yet requested is `denied`. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  isEnabled(): Promise<boolean>;
  /** Reads one high-accuracy fix. It has no timeout. */
  readFix(): Promise<DeviceFix>;
  /** Opens the OS screen nearest to the location services switch. */
  openLocationSettings(): Promise<void>;
}
