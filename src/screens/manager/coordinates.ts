import {convert} from 'geo-coordinates-parser';
import {limits} from '../../api/generatedLimits';
import type {Coordinates} from '../../types/location';

const DECIMAL_PLACES = 6;
const NUMBER = /\d+(?:[.,]\d+)?/g;
/** Two decimal places locate a point only to about 1 km. */
const PRECISE_DEGREES = /[.,](?!0+$)\d{3,}$/;
/** Degrees with either minutes and seconds, or decimal minutes. */
const SEXAGESIMAL_ANGLE =
  /\d+\s*°\s*[0-5]?\d(?:[.,]\d{2,}\s*'|\s*'\s*[0-5]?\d(?:[.,]\d+)?\s*")/g;
const HEMISPHERE = /[NSEW]/i;
const WORD = /[a-z]{3}/i;

type CoordinatesProblem =
  | 'empty'
  | 'link'
  | 'incomplete'
  | 'imprecise'
  | 'outOfRange'
  | 'hemisphere'
  | 'unreadable';

type ParseResult =
  | {center: Coordinates; problem?: undefined}
  | {center?: undefined; problem: CoordinatesProblem};

/** Replaces the typographic symbols of maps apps and phone keyboards, and removes brackets and direction marks. */
function normalizeSymbols(text: string): string {
  return text
    .replace(/[−–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]{}\u200b-\u200f\u202a-\u202e]/g, '')
    .trim();
}

function findDecimalProblem(text: string): CoordinatesProblem | undefined {
  const numbers = text.match(NUMBER) ?? [];
  if (numbers.length !== 2) {
    return numbers.length === 1 ? 'incomplete' : 'unreadable';
  }
  const [lat = 0, lng = 0] = numbers.map(number => parseInt(number, 10));
  const {lat: latLimits, lng: lngLimits} = limits.CreateShopRequest;
  if (lat >= latLimits.maximum || lng >= lngLimits.maximum) {
    return 'outOfRange';
  }
  return numbers.every(number => PRECISE_DEGREES.test(number))
    ? undefined
    : 'imprecise';
}

function findSexagesimalProblem(text: string): CoordinatesProblem | undefined {
  const angleCount = text.match(SEXAGESIMAL_ANGLE)?.length;
  if (angleCount !== 2) {
    return 'unreadable';
  }
  return HEMISPHERE.test(text) ? undefined : 'hemisphere';
}

/**
 * The library guesses where input is ambiguous: it reads `37.33` as 37°33′
 * and drops the sign of `-0°07′`. Only unambiguous notations are passed to it.
 */
export function parseCoordinates(input: string): ParseResult {
  const text = normalizeSymbols(input);
  if (!text) {
    return {problem: 'empty'};
  }
  if (text.includes('://')) {
    return {problem: 'link'};
  }
  if (WORD.test(text)) {
    return {problem: 'unreadable'};
  }
  const isDecimal = !text.includes("'");
  const problem = isDecimal
    ? findDecimalProblem(text)
    : findSexagesimalProblem(text);
  if (problem) {
    return {problem};
  }
  if (HEMISPHERE.test(text) && text.includes('-')) {
    return {problem: 'hemisphere'};
  }
  try {
    const result = convert(text, DECIMAL_PLACES);
    return {
      center: {lat: result.decimalLatitude, lng: result.decimalLongitude},
    };
  } catch {
    return {problem: 'unreadable'};
  }
}

export function formatCoordinates({lat, lng}: Coordinates): string {
  return `${lat.toFixed(DECIMAL_PLACES)}, ${lng.toFixed(DECIMAL_PLACES)}`;
}
