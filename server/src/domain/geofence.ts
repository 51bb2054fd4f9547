import type {LocationFix} from '../schemas/shift.js';

const EARTH_RADIUS_M = 6_371_008.8;

export const MAX_ACCURACY_M = 100;

interface Coordinates {
  lat: number;
  lng: number;
}

interface GeofenceCheck {
  result: 'ACCEPTED' | 'LOW_ACCURACY' | 'OUT_OF_ZONE';
  distanceM: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function checkGeofence(
  zone: Coordinates & {radiusM: number},
  fix: LocationFix,
): GeofenceCheck {
  const distanceM = getDistanceM(zone, fix);
  const {accuracy} = fix;
  if (accuracy === null || accuracy < 0 || accuracy > MAX_ACCURACY_M) {
    return {result: 'LOW_ACCURACY', distanceM};
  }
  const result = distanceM <= zone.radiusM ? 'ACCEPTED' : 'OUT_OF_ZONE';
  return {result, distanceM};
}
