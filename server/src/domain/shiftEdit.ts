import {createFieldError} from '../errors.js';
import type {Break, Shift} from '../schemas/shift.js';
import type {CorrectShiftRequest} from '../schemas/shiftCorrection.js';
import {getEarliest, isSameMinute} from './time.js';

export type RequestedTimes = Omit<CorrectShiftRequest, 'revision' | 'reason'>;
type RequestedBreak = RequestedTimes['breaks'][number];
export type ClockTimes = Pick<Shift, 'clockInAt' | 'clockOutAt'>;
type StoredTimes = ClockTimes & {breaks: Break[]};

export interface EditedBreak extends Omit<Break, 'id' | 'shiftId'> {
  /** Undefined for a new break. */
  id?: string;
  /** The index in the request, which error details refer to. */
  requestIndex: number;
}

export type EditedTimes = ClockTimes & {breaks: EditedBreak[]};

function findStoredBreak(stored: StoredTimes | null, id: string | undefined) {
  return stored?.breaks.find(shiftBreak => shiftBreak.id === id);
}

function assertReferencesAreValid(
  {clockOutAt, breaks}: RequestedTimes,
  stored: StoredTimes | null,
): void {
  const code = 'VALIDATION_FAILED';
  if (!clockOutAt && stored?.clockOutAt) {
    throw createFieldError(code, 'clockOutAt', 'is null for a closed shift');
  }
  breaks.forEach(({id, endAt}, index) => {
    const storedBreak = findStoredBreak(stored, id);
    const isRepeated = breaks.findIndex(other => other.id === id) < index;
    if (id && (!storedBreak || isRepeated)) {
      const path = `breaks.${index}.id`;
      throw createFieldError(code, path, 'is repeated or not of this shift');
    }
    if (!endAt && storedBreak?.endAt !== null) {
      const path = `breaks.${index}.endAt`;
      throw createFieldError(
        code,
        path,
        'is null for a break that is not open',
      );
    }
  });
}

/** Returns the stored times that the request leaves in the same minute. */
function listUnchangedTimes(requested: RequestedTimes, stored: StoredTimes) {
  const pairs = [
    [requested.clockInAt, stored.clockInAt],
    [requested.clockOutAt, stored.clockOutAt],
    ...requested.breaks.flatMap(({id, startAt, endAt}) => {
      const storedBreak = findStoredBreak(stored, id);
      return [
        [startAt, storedBreak?.startAt],
        [endAt, storedBreak?.endAt],
      ];
    }),
  ];
  return pairs.flatMap(([time, storedTime]) =>
    time && storedTime && isSameMinute(time, storedTime) ? storedTime : [],
  );
}

/**
 * An editor shows whole minutes. A time in the minute of its stored value keeps
 * that value. An edited time in the minute of an unchanged one takes its
 * seconds, so times that look equal cannot overlap.
 */
function restoreSeconds(
  requested: RequestedTimes,
  stored: StoredTimes | null,
  adjacentShifts: ClockTimes[],
): RequestedTimes {
  const fixedTimes = [
    ...(stored ? listUnchangedTimes(requested, stored) : []),
    ...adjacentShifts.flatMap(shift => [shift.clockOutAt, shift.clockInAt]),
  ];
  const restoreTime = (time: Date, storedTime?: Date | null) =>
    [storedTime, ...fixedTimes].find(
      candidate => candidate && isSameMinute(time, candidate),
    ) ?? time;

  const {clockInAt, clockOutAt, breaks} = requested;
  return {
    clockInAt: restoreTime(clockInAt, stored?.clockInAt),
    clockOutAt: clockOutAt && restoreTime(clockOutAt, stored?.clockOutAt),
    breaks: breaks.map(({id, startAt, endAt}) => {
      const storedBreak = findStoredBreak(stored, id);
      return {
        id,
        startAt: restoreTime(startAt, storedBreak?.startAt),
        endAt: endAt && restoreTime(endAt, storedBreak?.endAt),
      };
    }),
  };
}

function isUnedited({startAt, endAt}: RequestedBreak, storedBreak: Break) {
  return (
    startAt.getTime() === storedBreak.startAt.getTime() &&
    endAt?.getTime() === storedBreak.endAt?.getTime()
  );
}

/** A stored break keeps its kind and its scheduled length. */
function buildBreak(
  {id, startAt, endAt}: RequestedBreak,
  storedBreak: Break | undefined,
) {
  if (!storedBreak) {
    const scheduledEndAt = endAt ?? startAt;
    return {kind: 'manual' as const, startAt, scheduledEndAt, endAt};
  }
  const offsetMs = startAt.getTime() - storedBreak.startAt.getTime();
  const scheduledEndAt = new Date(
    storedBreak.scheduledEndAt.getTime() + offsetMs,
  );
  return {id, kind: storedBreak.kind, startAt, scheduledEndAt, endAt};
}

/**
 * Returns the times to store. Automatic breaks keep accruing after a forgotten
 * clock-out, so `clockOutAt` truncates the unedited ones. It also ends the open break.
 */
export function applyShiftEdit(
  requested: RequestedTimes,
  stored: StoredTimes | null,
  adjacentShifts: ClockTimes[],
): EditedTimes {
  assertReferencesAreValid(requested, stored);
  const times = restoreSeconds(requested, stored, adjacentShifts);
  const {clockInAt, clockOutAt} = times;

  const breaks = times.breaks.flatMap((requestedBreak, requestIndex) => {
    const storedBreak = findStoredBreak(stored, requestedBreak.id);
    const edited = {...buildBreak(requestedBreak, storedBreak), requestIndex};
    const endAt = edited.endAt ?? edited.scheduledEndAt;
    if (!clockOutAt) {
      return edited;
    }
    const isAccrued =
      storedBreak?.kind === 'auto' && isUnedited(requestedBreak, storedBreak);
    if (isAccrued && edited.startAt >= clockOutAt && endAt > clockOutAt) {
      return [];
    }
    return isAccrued || !edited.endAt
      ? {...edited, endAt: getEarliest(endAt, clockOutAt)}
      : edited;
  });
  breaks.sort((a, b) => a.startAt.getTime() - b.startAt.getTime());
  return {clockInAt, clockOutAt, breaks};
}

/** Returns the stored breaks that `applyShiftEdit` removed, or ended early, at `clockOutAt`. */
export function findTruncatedBreaks(
  requested: RequestedTimes,
  {clockOutAt, breaks}: EditedTimes,
) {
  const isAtClockOut = (time: Date | null) =>
    time !== null && clockOutAt !== null && isSameMinute(time, clockOutAt);
  const droppedBreakIds: string[] = [];
  const shortenedBreakIds: string[] = [];
  for (const {id, endAt} of requested.breaks) {
    if (!id) {
      continue;
    }
    const editedBreak = breaks.find(shiftBreak => shiftBreak.id === id);
    if (!editedBreak) {
      droppedBreakIds.push(id);
    } else if (isAtClockOut(editedBreak.endAt) && !isAtClockOut(endAt)) {
      shortenedBreakIds.push(id);
    }
  }
  return {droppedBreakIds, shortenedBreakIds};
}
