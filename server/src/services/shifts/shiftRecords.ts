import {createHash} from 'node:crypto';
import type {Context} from '../../context.js';
import {loadShifts, type ShiftFilter} from '../../db/shifts.js';
import type {EditedTimes} from '../../domain/shiftEdit.js';
import {
  addDays,
  type DateRange,
  getBusinessDate,
  getBusinessDay,
  getDayStart,
} from '../../domain/time.js';
import {getAttentionReason} from '../../domain/timesheet.js';
import {getShiftMinutes} from '../../domain/workedTime.js';
import {createNotFoundError} from '../../errors.js';
import type {Shift} from '../../schemas/shift.js';
import type {ShiftRecord} from '../../schemas/timesheet.js';
import {assertOwnerOrManager} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';

/** Open shifts and breaks are measured up to `now`. */
type ReadScope = Pick<ShopScope, 'db' | 'now'>;

export function createReadScope({db, clock}: Context): ReadScope {
  return {db, now: clock.now()};
}

/** The revision is derived from the times, so no write path has to maintain it. */
export function getRevision(times: Shift | EditedTimes): string {
  const breaks = times.breaks.map(({id, startAt, endAt}) => [
    id,
    startAt,
    endAt,
  ]);
  return createHash('sha256')
    .update(JSON.stringify([times.clockInAt, times.clockOutAt, breaks]))
    .digest('base64url');
}

/** The one source of the minutes that Today, the timesheets and the export report. */
export async function listShifts(
  {db, now}: ReadScope,
  {shopId, timeZone}: MemberActor,
  {range, ...filter}: Omit<ShiftFilter, 'period'> & {range?: DateRange},
): Promise<ShiftRecord[]> {
  const period = range && {
    startAt: getDayStart(range.from, timeZone),
    endAt: getDayStart(addDays(range.to, 1), timeZone),
  };
  const shifts = await loadShifts(db, shopId, {...filter, period});
  const today = getBusinessDay(now, timeZone);
  return shifts.map(shift => {
    const record = {...shift, ...getShiftMinutes(shift, now)};
    return {
      ...record,
      date: getBusinessDate(shift.clockInAt, timeZone),
      attentionReason: getAttentionReason(shift, now, today.startAt),
      revision: getRevision(record),
    };
  });
}

export async function getShift(
  scope: ReadScope,
  actor: MemberActor,
  shiftId: string,
): Promise<ShiftRecord> {
  const [shift] = await listShifts(scope, actor, {id: shiftId});
  if (!shift) {
    throw createNotFoundError('Shift', shiftId);
  }
  return shift;
}

export async function getPermittedShift(
  context: Context,
  actor: MemberActor,
  shiftId: string,
): Promise<ShiftRecord> {
  const shift = await getShift(createReadScope(context), actor, shiftId);
  assertOwnerOrManager(actor, shift);
  return shift;
}
