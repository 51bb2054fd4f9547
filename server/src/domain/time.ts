import {DateTime} from 'luxon';

export const MINUTE_MS = 60_000;

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function getEarliest(first: Date, ...others: Date[]): Date {
  return others.reduce((a, b) => (b < a ? b : a), first);
}

export function getLatest(first: Date, ...others: (Date | null)[]): Date {
  return others.reduce<Date>((a, b) => (b && b > a ? b : a), first);
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getBusinessDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, {zone: timeZone}).toFormat('yyyy-MM-dd');
}

export function addDays(date: string, days: number): string {
  return DateTime.fromISO(date, {zone: 'utc'})
    .plus({days})
    .toFormat('yyyy-MM-dd');
}

/** Returns the first instant of `date`. Where midnight repeats, that is its first occurrence. */
export function getDayStart(date: string, timeZone: string): Date {
  const midnight = DateTime.fromISO(date, {zone: timeZone});
  const occurrences = midnight.getPossibleOffsets();
  return getEarliest(
    midnight.toJSDate(),
    ...occurrences.map(occurrence => occurrence.toJSDate()),
  );
}

export interface BusinessDay {
  date: string;
  startAt: Date;
  /** The first instant of the next date. */
  endAt: Date;
}

export function getBusinessDay(instant: Date, timeZone: string): BusinessDay {
  const date = getBusinessDate(instant, timeZone);
  return {
    date,
    startAt: getDayStart(date, timeZone),
    endAt: getDayStart(addDays(date, 1), timeZone),
  };
}
