import type {
  CurrentShift,
  RotationEntry,
  ShiftRecord,
} from '../../api/generatedApi';
import {MINUTE_MS} from '../../utils/time';
import {getWorkedMs} from '../../utils/workedTime';

export type OpenShift = CurrentShift & {shift: ShiftRecord};

/** Returns `current` only if it describes the shift of `entry`; a cached response can be for an earlier one. */
export function findOpenShift(
  current: CurrentShift | undefined,
  entry: RotationEntry,
): OpenShift | undefined {
  return current?.shift?.clockInAt === entry.clockInAt
    ? {...current, shift: current.shift}
    : undefined;
}

/** Includes the closed shifts of the same day. */
export function getWorkedTodayMs(
  {shift, earlierWorkedMin}: OpenShift,
  nowMs: number,
): number {
  return earlierWorkedMin * MINUTE_MS + getWorkedMs(shift, nowMs);
}
