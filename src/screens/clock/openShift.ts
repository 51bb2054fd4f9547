import type {
  CurrentShift,
  RotationEntry,
  ShiftRecord,
} from '../../api/generatedApi';
import {MINUTE_MS} from '../../utils/time';
import {getWorkedMs} from '../../utils/workedTime';

export type OpenShift = CurrentShift & {shift: ShiftRecord};

/** Returns the cached response only if it describes the shift of `entry` and its breaks are current. */
export function findOpenShift(
  {currentData, error}: {currentData?: CurrentShift; error?: unknown},
  entry: RotationEntry,
): OpenShift | undefined {
  if (currentData?.shift?.clockInAt !== entry.clockInAt) {
    return undefined;
  }
  // A response that precedes the last status change may lack a break.
  // Without an error, a refetch replaces it at once.
  const changedAt = entry.openBreak?.startAt ?? entry.availableSince;
  return error && currentData.serverTime < changedAt
    ? undefined
    : {...currentData, shift: currentData.shift};
}

/** Includes the closed shifts of the same day. */
export function getWorkedTodayMs(
  {shift, earlierWorkedMin}: OpenShift,
  nowMs: number,
): number {
  return earlierWorkedMin * MINUTE_MS + getWorkedMs(shift, nowMs);
}
