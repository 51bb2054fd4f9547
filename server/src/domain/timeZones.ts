import {rawTimeZones} from '@vvo/tzdb';
import {IANAZone} from 'luxon';
import type {TimeZone} from '../schemas/shop.js';

/** The package can list a zone that is newer than the runtime's time zone data. */
const supportedZones = rawTimeZones.filter(({name}) =>
  IANAZone.isValidZone(name),
);

const geographicNames = new Set(supportedZones.flatMap(({group}) => group));

/** The IANA names that belong to no region, which the package omits. */
const FIXED_OFFSET_NAME = /^(UTC|GMT|Etc\/[A-Z][\w+-]+)$/;

/** Stricter than `Intl`, which also accepts ambiguous abbreviations such as `IST`. */
export function isTimeZoneName(name: string): boolean {
  return (
    (geographicNames.has(name) || FIXED_OFFSET_NAME.test(name)) &&
    IANAZone.isValidZone(name)
  );
}

export function listTimeZones(now: Date): TimeZone[] {
  return supportedZones.map(zone => ({
    name: zone.name,
    longName: zone.alternativeName,
    countryName: zone.countryName,
    mainCities: zone.mainCities.filter(city => city !== ''),
    aliases: zone.group.filter(name => name !== zone.name),
    offsetMin: IANAZone.create(zone.name).offset(now.getTime()),
  }));
}
