import type {LocationFix} from '../api/generatedApi';
import type {
  DeviceFix,
  LocationPermission,
  LocationService,
} from '../types/location';
import {useDependencies} from '../utils/dependenciesContext';
import {SECOND_MS} from '../utils/time';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_FIX_AGE_MS = 60 * SECOND_MS;

export type LocationProblem =
  'denied' | 'servicesOff' | 'approximate' | 'noFix' | 'stale' | 'mocked';

type LocationResult =
  | {fix: LocationFix; problem?: undefined}
  | {fix?: undefined; problem: LocationProblem};

/** Returns the OS setting that prevents a precise fix, or null. */
export async function findSettingsProblem(
  location: LocationService,
  getPermission: () => Promise<LocationPermission>,
): Promise<LocationProblem | null> {
  // iOS reports every permission as denied while location services are off.
  if (!(await location.isEnabled())) {
    return 'servicesOff';
  }
  const permission = await getPermission();
  return permission === 'precise' ? null : permission;
}

/** Resolves to null if the OS fails or does not answer within `FIX_TIMEOUT_MS`. */
function readDeviceFix(location: LocationService): Promise<DeviceFix | null> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    location
      .readFix()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

async function readFix(location: LocationService): Promise<LocationResult> {
  const problem = await findSettingsProblem(
    location,
    location.requestPermission,
  );
  if (problem) {
    return {problem};
  }
  const deviceFix = await readDeviceFix(location);
  if (!deviceFix) {
    return {problem: 'noFix'};
  }
  const {timestamp, isMocked, ...fix} = deviceFix;
  if (isMocked) {
    return {problem: 'mocked'};
  }
  return Date.now() - timestamp > MAX_FIX_AGE_MS ? {problem: 'stale'} : {fix};
}

/** Returns a function that requests the permission and reads one current, precise fix. */
export function useLocationFix(): () => Promise<LocationResult> {
  const {location} = useDependencies();
  return () => readFix(location);
}
