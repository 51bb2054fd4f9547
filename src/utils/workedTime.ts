import type {Break, Shift, ShiftRecord} from '../api/generatedApi';
import {MINUTE_MS} from './time';

type BreakTimes = Pick<Break, 'startAt' | 'scheduledEndAt' | 'endAt'>;

type ShiftTimes = Pick<Shift, 'clockInAt' | 'clockOutAt'> & {
  breaks: BreakTimes[];
};

export type WorkTotals = Pick<
  ShiftRecord,
  'workedMin' | 'breakMin' | 'turnCount'
>;

function getElapsedMs(startAt: string, endMs: number): number {
  return Math.max(0, endMs - Date.parse(startAt));
}

/** Returns `endAt` in epoch milliseconds, or `nowMs` for an interval that is still open. */
export function getEndMs(endAt: string | null, nowMs: number): number {
  return endAt ? Date.parse(endAt) : nowMs;
}

/** An open break runs until `nowMs`, and never past its scheduled end. */
export function getBreakEndMs(
  {endAt, scheduledEndAt}: BreakTimes,
  nowMs: number,
): number {
  return getEndMs(endAt, Math.min(nowMs, Date.parse(scheduledEndAt)));
}

function getBreakMs({breaks}: ShiftTimes, nowMs: number): number {
  return breaks
    .map(shiftBreak =>
      getElapsedMs(shiftBreak.startAt, getBreakEndMs(shiftBreak, nowMs)),
    )
    .reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}

export function getWorkedMs(shift: ShiftTimes, nowMs: number): number {
  const shiftMs = getElapsedMs(
    shift.clockInAt,
    getEndMs(shift.clockOutAt, nowMs),
  );
  return Math.max(0, shiftMs - getBreakMs(shift, nowMs));
}

/**
 * Keeps an open shift current between responses. Like the server's
 * `getShiftMinutes`, it floors each shift once and sums the whole minutes.
 */
export function getWorkTotals(
  shifts: (ShiftTimes & Pick<ShiftRecord, 'turnCount'>)[],
  nowMs: number,
): WorkTotals {
  const totals = {workedMin: 0, breakMin: 0, turnCount: 0};
  for (const shift of shifts) {
    totals.workedMin += Math.floor(getWorkedMs(shift, nowMs) / MINUTE_MS);
    totals.breakMin += Math.floor(getBreakMs(shift, nowMs) / MINUTE_MS);
    totals.turnCount += shift.turnCount;
  }
  return totals;
}
