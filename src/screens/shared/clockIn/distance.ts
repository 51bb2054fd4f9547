import type {TFunction} from 'i18next';

const METERS_PER_KILOMETER = 1000;
const ROUNDING_STEP_M = 10;

/** Rounds a refused distance, but never to a value that would read as inside `radiusM`. */
export function formatRefusedDistance(
  t: TFunction,
  distanceM: number,
  radiusM: number,
): string {
  const roundedM = Math.round(distanceM / ROUNDING_STEP_M) * ROUNDING_STEP_M;
  if (roundedM < METERS_PER_KILOMETER) {
    const meters = roundedM > radiusM ? roundedM : Math.ceil(distanceM);
    return t('common.meters', {meters});
  }
  const kilometers = new Intl.NumberFormat(t('common.locale'), {
    maximumFractionDigits: 1,
  }).format(distanceM / METERS_PER_KILOMETER);
  return t('common.kilometers', {kilometers});
}
