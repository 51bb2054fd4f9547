import type {Shop} from '../../api/generatedApi';
import {formatCoordinates, parseCoordinates} from './coordinates';

export interface ShopFormValues {
  /** The creator's name; an existing shop's form does not show it. */
  displayName: string;
  name: string;
  addressText: string;
  coordinates: string;
  radiusM: number;
  breakAfterHours: string;
  breakAfterMinutes: string;
  breakLengthMin: string;
  timeZone: string;
}

const NEW_SHOP = {
  name: '',
  addressText: '',
  radiusM: 150,
  breakAfterMin: 300,
  breakLengthMin: 30,
};

export function createShopFormValues(
  shop: Shop | null,
  phoneTimeZone: string,
): ShopFormValues {
  const {name, addressText, radiusM, breakAfterMin, breakLengthMin} =
    shop ?? NEW_SHOP;
  return {
    displayName: '',
    name,
    addressText,
    coordinates: shop ? formatCoordinates(shop) : '',
    radiusM,
    breakAfterHours: String(Math.floor(breakAfterMin / 60)),
    breakAfterMinutes: String(breakAfterMin % 60),
    breakLengthMin: String(breakLengthMin),
    timeZone: shop?.timeZone ?? phoneTimeZone,
  };
}

/** Returns 0 for blank `text`, and NaN unless it consists of digits. */
export function parseWholeNumber(text: string): number {
  return /^\d*$/.test(text.trim()) ? Number(text) : NaN;
}

export function parseDurationMin(hours: string, minutes: string): number {
  return parseWholeNumber(hours) * 60 + parseWholeNumber(minutes);
}

/** `values` must have passed validation. */
export function convertToShopSettings(values: ShopFormValues) {
  const {name, addressText, radiusM, timeZone} = values;
  const {center, problem} = parseCoordinates(values.coordinates);
  if (!center) {
    throw new Error(`values.coordinates is invalid: ${problem}.`);
  }
  return {
    name,
    addressText,
    ...center,
    radiusM,
    timeZone,
    breakAfterMin: parseDurationMin(
      values.breakAfterHours,
      values.breakAfterMinutes,
    ),
    breakLengthMin: parseWholeNumber(values.breakLengthMin),
  };
}
