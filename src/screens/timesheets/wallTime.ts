import {
  fromAbsolute,
  parseDateTime,
  toCalendarDateTime,
  toZoned,
} from '@internationalized/date';

/** A `YYYY-MM-DD` date and an `HH:mm` time, as a clock in the shop shows them. */
export interface WallTime {
  date: string;
  time: string;
}

function getZonedTime(instant: string | number, timeZone: string) {
  return fromAbsolute(new Date(instant).getTime(), timeZone);
}

export function getWallTime(
  instant: string | number,
  timeZone: string,
): WallTime {
  const text = toCalendarDateTime(getZonedTime(instant, timeZone)).toString();
  return {date: text.slice(0, 10), time: text.slice(11, 16)};
}

/**
 * Returns the instant of a picked wall time. A time that daylight saving time
 * skips moves forward. A repeated time keeps the UTC offset of `previousInstant`,
 * or else is its first occurrence.
 */
export function resolveWallTime(
  {date, time}: WallTime,
  timeZone: string,
  previousInstant?: string | null,
): string {
  const dateTime = parseDateTime(`${date}T${time}`);
  const later = toZoned(dateTime, timeZone, 'later');
  const isSkipped = toCalendarDateTime(later).compare(dateTime) !== 0;
  const isOffsetKept =
    previousInstant &&
    getZonedTime(previousInstant, timeZone).offset === later.offset;
  const result =
    isSkipped || isOffsetKept ? later : toZoned(dateTime, timeZone, 'earlier');
  return result.toAbsoluteString();
}

/** Returns both instants with the wall time of `instant`, or null if that time occurs once. */
export function findRepeatedTimes(instant: string, timeZone: string) {
  const dateTime = toCalendarDateTime(getZonedTime(instant, timeZone));
  const first = toZoned(dateTime, timeZone, 'earlier').toAbsoluteString();
  const second = toZoned(dateTime, timeZone, 'later').toAbsoluteString();
  return first === second ? null : {first, second};
}
