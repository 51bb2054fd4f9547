import {parseDate, startOfWeek} from '@internationalized/date';
import {addDays} from '../../utils/time';

/** The server's limits for a timesheet query. */
export const MAX_RANGE_DAYS = 93;
export const MIN_DATE = '2000-01-01';

/** `YYYY-MM-DD` dates; both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

/** Returns the Monday-to-Sunday week that contains `date`, which is the week that Today totals. */
export function getWeek(date: string): DateRange {
  const from = startOfWeek(parseDate(date), 'en-US', 'mon').toString();
  return {from, to: addDays(from, 6)};
}

export function countDays({from, to}: DateRange): number {
  return parseDate(to).compare(parseDate(from)) + 1;
}

export function findRangeProblem(
  range: DateRange,
): 'reversed' | 'tooLong' | null {
  const dayCount = countDays(range);
  if (dayCount < 1) {
    return 'reversed';
  }
  return dayCount > MAX_RANGE_DAYS ? 'tooLong' : null;
}
