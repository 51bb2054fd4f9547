import {DateTime} from 'luxon';

export const MINUTE_MS = 60_000;

/** Business dates; both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function getEarliest(first: Date, ...others: Date[]): Date {
  return others.reduce((a, b) => (b < a ? b : a), first);
}

export function getLatest(first: Date, ...others: (Date | null)[]): Date {
  return others.reduce<Date>((a, b) => (b && b > a ? b : a), first);
}

export function isSameMinute(a: Date, b: Date): boolean {
  return (
    Math.floor(a.getTime() / MINUTE_MS) === Math.floor(b.getTime() / MINUTE_MS)
  );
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

/** Returns the number of dates from `from` to `to`, both included. */
export function countDates({from, to}: DateRange): number {
  const parseDate = (date: string) => DateTime.fromISO(date, {zone: 'utc'});
  return parseDate(to).diff(parseDate(from), 'days').days + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({length: countDates(range)}, (_, index) =>
    addDays(range.from, index),
  );
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeek(date: string): DateRange {
  const {weekday} = DateTime.fromISO(date, {zone: 'utc'});
  return {from: addDays(date, 1 - weekday), to: addDays(date, 7 - weekday)};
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

/** Nearly every request asks for the current day, and luxon's zone conversions are slow. */
const lastDayByTimeZone = new Map<string, BusinessDay>();

export function getBusinessDay(instant: Date, timeZone: string): BusinessDay {
  const lastDay = lastDayByTimeZone.get(timeZone);
  if (lastDay && lastDay.startAt <= instant && instant < lastDay.endAt) {
    return lastDay;
  }
  const date = getBusinessDate(instant, timeZone);
  const day = {
    date,
    startAt: getDayStart(date, timeZone),
    endAt: getDayStart(addDays(date, 1), timeZone),
  };
  lastDayByTimeZone.set(timeZone, day);
  return day;
}
