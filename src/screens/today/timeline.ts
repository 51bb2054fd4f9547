import type {ShiftRecord, ShiftTurn} from '../../api/generatedApi';
import {getBreakEndMs, getEndMs} from '../../utils/workedTime';

export interface TimelineSegment {
  id: string;
  /** The service's colour, or null for a break. */
  colorHex: string | null;
  startPercent: number;
  widthPercent: number;
}

/** Positions the started turns and the breaks of `shift` between its clock-in and its end. */
export function getTimelineSegments(
  shift: ShiftRecord,
  turns: ShiftTurn[],
  nowMs: number,
): TimelineSegment[] {
  const shiftStartMs = Date.parse(shift.clockInAt);
  const lengthMs = Math.max(
    1,
    getEndMs(shift.clockOutAt, nowMs) - shiftStartMs,
  );

  // A corrected shift can start after one of its turns or end before it.
  const toPercent = (instantMs: number) =>
    Math.min(1, Math.max(0, (instantMs - shiftStartMs) / lengthMs)) * 100;

  function createSegment(
    id: string,
    colorHex: string | null,
    startAt: string,
    endMs: number,
  ) {
    const startPercent = toPercent(Date.parse(startAt));
    return {
      id,
      colorHex,
      startPercent,
      widthPercent: toPercent(endMs) - startPercent,
    };
  }

  return [
    ...turns.flatMap(({id, shiftId, colorHex, startedAt, endedAt}) =>
      shiftId === shift.id && startedAt
        ? createSegment(id, colorHex, startedAt, getEndMs(endedAt, nowMs))
        : [],
    ),
    ...shift.breaks.map(shiftBreak =>
      createSegment(
        shiftBreak.id,
        null,
        shiftBreak.startAt,
        getBreakEndMs(shiftBreak, nowMs),
      ),
    ),
  ].filter(segment => segment.widthPercent > 0);
}
