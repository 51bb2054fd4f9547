import {createFieldError} from '../errors.js';
import type {ClockTimes, EditedBreak, EditedTimes} from './shiftEdit.js';

/** A null `endAt` means that the interval is still open. */
type Interval = Pick<EditedBreak, 'startAt' | 'endAt'>;

/** Intervals that only touch do not overlap, and an empty interval overlaps nothing. */
function isOverlapping(a: Interval, b: Interval): boolean {
  const startMs = Math.max(a.startAt.getTime(), b.startAt.getTime());
  const endMs = Math.min(
    a.endAt?.getTime() ?? Infinity,
    b.endAt?.getTime() ?? Infinity,
  );
  return startMs < endMs;
}

function toInterval({clockInAt, clockOutAt}: ClockTimes): Interval {
  return {startAt: clockInAt, endAt: clockOutAt};
}

function assertNotInFuture(path: string, time: Date | null, now: Date): void {
  if (time && time > now) {
    throw createFieldError('TIME_IN_FUTURE', path, 'is in the future');
  }
}

/** Only an existing record may become empty, which voids it. */
function assertEndFollowsStart(
  endPath: string,
  {startAt, endAt}: Interval,
  isNew: boolean,
): void {
  if (endAt && (isNew ? endAt <= startAt : endAt < startAt)) {
    throw createFieldError('TIMES_REVERSED', endPath, 'is not after the start');
  }
}

function assertBreakIsValid(
  shiftBreak: EditedBreak,
  {clockInAt, clockOutAt}: ClockTimes,
  now: Date,
): void {
  const {id, requestIndex, startAt, endAt} = shiftBreak;
  const times = {
    [`breaks.${requestIndex}.startAt`]: startAt,
    [`breaks.${requestIndex}.endAt`]: endAt,
  };
  for (const [path, time] of Object.entries(times)) {
    assertNotInFuture(path, time, now);
    if (time && (time < clockInAt || time > (clockOutAt ?? now))) {
      throw createFieldError(
        'BREAK_OUTSIDE_SHIFT',
        path,
        'is not between clockInAt and clockOutAt',
      );
    }
  }
  assertEndFollowsStart(`breaks.${requestIndex}.endAt`, shiftBreak, !id);
}

/** Throws an error whose `fields` name the first invalid time. */
export function assertShiftIsValid(
  times: EditedTimes,
  otherShifts: ClockTimes[],
  {now, isNew}: {now: Date; isNew: boolean},
): void {
  assertNotInFuture('clockInAt', times.clockInAt, now);
  assertNotInFuture('clockOutAt', times.clockOutAt, now);
  assertEndFollowsStart('clockOutAt', toInterval(times), isNew);

  const otherShift = otherShifts.find(shift =>
    isOverlapping(toInterval(shift), toInterval(times)),
  );
  if (otherShift) {
    const isLater = otherShift.clockInAt > times.clockInAt && times.clockOutAt;
    throw createFieldError(
      'SHIFT_OVERLAP',
      isLater ? 'clockOutAt' : 'clockInAt',
      `overlaps the shift that starts at ${otherShift.clockInAt.toISOString()}`,
    );
  }

  times.breaks.forEach((shiftBreak, index) => {
    assertBreakIsValid(shiftBreak, times, now);
    const earlierBreaks = times.breaks.slice(0, index);
    if (earlierBreaks.some(other => isOverlapping(other, shiftBreak))) {
      const path = `breaks.${shiftBreak.requestIndex}.startAt`;
      throw createFieldError('BREAK_OVERLAP', path, 'is within another break');
    }
  });
}
