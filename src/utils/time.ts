export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** Returns the whole minutes from the ISO instant `since` to `nowMs`, never negative. */
export function getMinutesSince(since: string, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - Date.parse(since)) / MINUTE_MS));
}

/** Rounds up, so a countdown shows 0 only when `until` has passed. */
export function getMinutesUntil(until: string, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(until) - nowMs) / MINUTE_MS));
}

/** Formats as `11:48`, or as `4:43:12` from one hour. */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Adds to a `YYYY-MM-DD` date in UTC, where every day has 24 hours. */
export function addDays(date: string, days: number): string {
  const instant = new Date(date);
  instant.setUTCDate(instant.getUTCDate() + days);
  return instant.toISOString().slice(0, 10);
}
