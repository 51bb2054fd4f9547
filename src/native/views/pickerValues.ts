/**
 * The system pickers exchange instants and display them in the phone's zone. These
 * functions use that zone in both directions, so it cannot shift a date or a time.
 */

/** No time zone changed its offset on this date, so every wall-clock time exists once. */
const TIME_REFERENCE_DATE = '2020-01-15';

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Uses noon, because daylight saving time skips midnight in some zones. */
export function parsePickerDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function formatPickerDate(value: Date): string {
  return [value.getFullYear(), value.getMonth() + 1, value.getDate()]
    .map(formatTwoDigits)
    .join('-');
}

export function parsePickerTime(time: string): Date {
  return new Date(`${TIME_REFERENCE_DATE}T${time}:00`);
}

export function formatPickerTime(value: Date): string {
  return [value.getHours(), value.getMinutes()].map(formatTwoDigits).join(':');
}
