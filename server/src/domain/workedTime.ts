import type {Break, Shift} from '../schemas/shift.js';
import type {WorkTotals} from '../schemas/timesheet.js';
import {getEarliest, MINUTE_MS} from './time.js';

/** Payroll often pays breaks up to this length. */
const SHORT_BREAK_MS = 20 * MINUTE_MS;

type BreakInterval = Pick<Break, 'startAt' | 'scheduledEndAt' | 'endAt'>;

/** A read can see a row that was committed after its `now`, so the result is at least 0. */
function getElapsedMs(startAt: Date, endAt: Date): number {
  return Math.max(0, endAt.getTime() - startAt.getTime());
}

/** An open break runs until `now`, and never past its scheduled end. */
function getBreakDurationMs(shiftBreak: BreakInterval, now: Date): number {
  const endAt = shiftBreak.endAt ?? getEarliest(now, shiftBreak.scheduledEndAt);
  return getElapsedMs(shiftBreak.startAt, endAt);
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Computes in milliseconds and floors once, so the rounding of breaks cannot accumulate. */
export function getShiftMinutes(
  shift: Pick<Shift, 'clockInAt' | 'clockOutAt'> & {breaks: BreakInterval[]},
  now: Date,
): {workedMin: number; breakMin: number; shortBreakMin: number} {
  const shiftMs = getElapsedMs(shift.clockInAt, shift.clockOutAt ?? now);
  const breakDurationsMs = shift.breaks.map(shiftBreak =>
    getBreakDurationMs(shiftBreak, now),
  );
  const breakMs = sumValues(breakDurationsMs);
  const shortBreakMs = sumValues(
    breakDurationsMs.filter(durationMs => durationMs <= SHORT_BREAK_MS),
  );
  return {
    workedMin: Math.floor(Math.max(0, shiftMs - breakMs) / MINUTE_MS),
    breakMin: Math.floor(breakMs / MINUTE_MS),
    shortBreakMin: Math.floor(shortBreakMs / MINUTE_MS),
  };
}

/** Every total is the sum of its shifts' whole minutes, so totals agree at every level. */
export function sumShifts(shifts: WorkTotals[]): WorkTotals {
  return {
    workedMin: sumValues(shifts.map(shift => shift.workedMin)),
    breakMin: sumValues(shifts.map(shift => shift.breakMin)),
    turnCount: sumValues(shifts.map(shift => shift.turnCount)),
  };
}
