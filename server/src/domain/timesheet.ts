import type {Shift} from '../schemas/shift.js';
import type {
  AttentionReason,
  ShiftRecord,
  TimesheetDay,
} from '../schemas/timesheet.js';
import type {ServiceTotal, ShiftTurn} from '../schemas/today.js';
import {addMinutes} from './time.js';
import {sumShifts} from './workedTime.js';

const MAX_PLAUSIBLE_SHIFT_MIN = 16 * 60;

/** The length of a shift includes its breaks. */
export function getAttentionReason(
  {clockInAt, clockOutAt}: Pick<Shift, 'clockInAt' | 'clockOutAt'>,
  now: Date,
  todayStartAt: Date,
): AttentionReason | null {
  if (!clockOutAt && clockInAt < todayStartAt) {
    return 'open_from_earlier_date';
  }
  return (clockOutAt ?? now) > addMinutes(clockInAt, MAX_PLAUSIBLE_SHIFT_MIN)
    ? 'longer_than_16_hours'
    : null;
}

export function groupShiftsByDate(
  shifts: ShiftRecord[],
  dates: string[],
): TimesheetDay[] {
  return dates.map(date => {
    const dayShifts = shifts.filter(shift => shift.date === date);
    return {date, ...sumShifts(dayShifts), shifts: dayShifts};
  });
}

/** Counts finished turns, largest count first; equal counts keep the order of `turns`. */
export function countTurnsByService(turns: ShiftTurn[]): ServiceTotal[] {
  const totals = new Map<string, ServiceTotal>();
  for (const {status, serviceId, serviceName, colorHex} of turns) {
    if (status === 'done') {
      const turnCount = (totals.get(serviceId)?.turnCount ?? 0) + 1;
      totals.set(serviceId, {serviceId, serviceName, colorHex, turnCount});
    }
  }
  return [...totals.values()].sort((a, b) => b.turnCount - a.turnCount);
}
