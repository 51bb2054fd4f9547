import type {Context} from '../../context.js';
import type {Database} from '../../db/database.js';
import {getMemberSummary, loadMemberSummaries} from '../../db/memberships.js';
import {compareDisplayNames} from '../../domain/displayNames.js';
import {type DateRange, listDates} from '../../domain/time.js';
import {groupShiftsByDate} from '../../domain/timesheet.js';
import {sumShifts} from '../../domain/workedTime.js';
import type {
  ShiftRecord,
  StaffTimesheet,
  Timesheet,
} from '../../schemas/timesheet.js';
import {createReadScope, listShifts} from '../shifts/shiftRecords.js';
import type {MemberActor} from '../shopScope.js';

/** Returns every member of the shop, in order of name, with her part of `shifts`. */
export async function groupShiftsByMember(
  db: Database,
  shopId: string,
  shifts: ShiftRecord[],
) {
  const members = await loadMemberSummaries(db, shopId);
  return members.sort(compareDisplayNames).map(member => ({
    ...member,
    shifts: shifts.filter(shift => shift.membershipId === member.membershipId),
  }));
}

export async function getTimesheet(
  context: Context,
  actor: MemberActor,
  range: DateRange,
): Promise<Timesheet> {
  const scope = createReadScope(context);
  const shifts = await listShifts(scope, actor, {range});
  const openShifts = await listShifts(scope, actor, {isOpen: true});
  const members = await groupShiftsByMember(scope.db, actor.shopId, shifts);
  const dates = listDates(range);
  return {
    ...range,
    serverTime: scope.now,
    ...sumShifts(shifts),
    attentionShifts: [
      ...openShifts,
      ...shifts.filter(shift => shift.clockOutAt),
    ]
      .filter(shift => shift.attentionReason)
      .sort((a, b) => a.clockInAt.getTime() - b.clockInAt.getTime()),
    staff: members
      .filter(member => member.isActive || member.shifts.length > 0)
      .map(member => ({
        ...member,
        ...sumShifts(member.shifts),
        days: groupShiftsByDate(member.shifts, dates),
      })),
  };
}

export async function getStaffTimesheet(
  context: Context,
  actor: MemberActor,
  membershipId: string,
  range: DateRange,
): Promise<StaffTimesheet> {
  const scope = createReadScope(context);
  const member = await getMemberSummary(scope.db, actor.shopId, membershipId);
  const shifts = await listShifts(scope, actor, {membershipId, range});
  return {
    ...member,
    ...range,
    serverTime: scope.now,
    ...sumShifts(shifts),
    days: groupShiftsByDate(shifts, listDates(range)),
  };
}
