import type {Break, Shift} from '../schemas/shift.js';
import {getEarliest, MINUTE_MS} from './time.js';

/** An open break runs until `now`, and never past its scheduled end. */
export function getBreakDurationMs(shiftBreak: Break, now: Date): number {
  const endAt = shiftBreak.endAt ?? getEarliest(now, shiftBreak.scheduledEndAt);
  return endAt.getTime() - shiftBreak.startAt.getTime();
}

/** Computes in milliseconds and floors once, so the rounding of breaks cannot accumulate. */
export function getShiftMinutes(
  shift: Pick<Shift, 'clockInAt' | 'clockOutAt' | 'breaks'>,
  now: Date,
): {workedMin: number; breakMin: number} {
  const shiftMs =
    (shift.clockOutAt ?? now).getTime() - shift.clockInAt.getTime();
  const breakMs = shift.breaks.reduce(
    (total, shiftBreak) => total + getBreakDurationMs(shiftBreak, now),
    0,
  );
  return {
    workedMin: Math.floor((shiftMs - breakMs) / MINUTE_MS),
    breakMin: Math.floor(breakMs / MINUTE_MS),
  };
}
