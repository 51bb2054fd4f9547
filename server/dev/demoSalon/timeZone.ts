import {DateTime} from 'luxon';

/** In order of preference. Neighbouring offsets differ by less than the 7 hours of the afternoon. */
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'Pacific/Honolulu',
  'Asia/Ho_Chi_Minh',
  'Europe/London',
  'Australia/Sydney',
  'Asia/Dubai',
];

/** Returns a time zone in which `now` is between 12:00 and 19:00. */
export function findAfternoonTimeZone(now: Date): string {
  const timeZone = TIME_ZONES.find(zone => {
    const {hour} = DateTime.fromJSDate(now, {zone});
    return hour >= 12 && hour < 19;
  });
  if (!timeZone) {
    throw new Error(`TIME_ZONES has no afternoon at ${now.toISOString()}.`);
  }
  return timeZone;
}
