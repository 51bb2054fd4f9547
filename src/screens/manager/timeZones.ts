import type {TimeZone} from '../../api/generatedApi';
import {padTwoDigits} from '../../utils/time';

const MINUTES_PER_LONGITUDE_DEGREE = 4;
/** Western China, the extreme case, lies 47° from the meridian of its time zone. */
const MAX_MERIDIAN_DISTANCE_DEG = 60;

export function findTimeZone(zones: TimeZone[], name: string) {
  return (
    zones.find(zone => zone.name === name) ??
    zones.find(zone => zone.aliases.includes(name))
  );
}

/** `America/Los_Angeles` gives `Los Angeles`. */
export function getCityName(timeZoneName: string): string {
  return timeZoneName.replace(/.*\//, '').replaceAll('_', ' ');
}

export function formatUtcOffset(offsetMin: number): string {
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  const sign = offsetMin < 0 ? '−' : '+';
  return `UTC${sign}${hours}${minutes ? `:${padTwoDigits(minutes)}` : ''}`;
}

function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('đ', 'd');
}

/** Matches every word of `searchText`, ignoring case and accents. */
export function searchTimeZones(zones: TimeZone[], searchText: string) {
  const words = normalizeForSearch(searchText).split(/[\s,]+/);
  return zones.filter(({name, longName, countryName, mainCities, aliases}) => {
    const description = normalizeForSearch(
      [name, longName, countryName, ...mainCities, ...aliases].join(' '),
    );
    return words.every(word => description.includes(word));
  });
}

/** Returns the zones in `names`, followed by the other zones of their countries. */
export function suggestTimeZones(zones: TimeZone[], names: string[]) {
  const namedZones = names.flatMap(name => findTimeZone(zones, name) ?? []);
  const countryZones = zones.filter(({countryName}) =>
    namedZones.some(zone => zone.countryName === countryName),
  );
  return [...new Set([...namedZones, ...countryZones])];
}

/** Detects a longitude that lost its minus sign or was swapped with the latitude. */
export function isFarFromTimeZone(lng: number, {offsetMin}: TimeZone): boolean {
  const angle = Math.abs(lng - offsetMin / MINUTES_PER_LONGITUDE_DEGREE);
  return Math.min(angle, 360 - angle) > MAX_MERIDIAN_DISTANCE_DEG;
}
