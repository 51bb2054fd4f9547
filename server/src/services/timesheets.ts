import type {Context} from '../context.js';
import type {Database} from '../db/database.js';
import {type DateRange, listDates} from '../domain/time.js';
import {groupShiftsByDate} from '../domain/timesheet.js';
import {sumShifts} from '../domain/workedTime.js';
import {createNotFoundError} from '../errors.js';
import type {
  ShiftRecord,
  StaffTimesheet,
  Timesheet,
} from '../schemas/timesheet.js';
import {createReadScope, listShifts} from './shiftRecords.js';
import type {MemberActor} from './shopScope.js';

const nameCollator = new Intl.Collator('en');

/** Includes inactive and removed members, whose hours remain payable. */
function selectStaff(db: Database, shopId: string) {
  return db
    .selectFrom('memberships')
    .select(eb => [
      'id as membershipId',
      'displayName',
      eb('status', '=', 'active').$castTo<boolean>().as('isActive'),
    ])
    .where('shopId', '=', shopId);
}

export async function getStaffMember(
  db: Database,
  shopId: string,
  membershipId: string,
) {
  const member = await selectStaff(db, shopId)
    .where('id', '=', membershipId)
    .executeTakeFirst();
  if (!member) {
    throw createNotFoundError('Membership', membershipId);
  }
  return member;
}

/** Returns every member of the shop, in order of name, with her part of `shifts`. */
export async function groupShiftsByMember(
  db: Database,
  shopId: string,
  shifts: ShiftRecord[],
) {
  const members = await selectStaff(db, shopId).orderBy('id').execute();
  return members
    .sort((a, b) => nameCollator.compare(a.displayName, b.displayName))
    .map(member => ({
      ...member,
      shifts: shifts.filter(
        shift => shift.membershipId === member.membershipId,
      ),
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
  const member = await getStaffMember(scope.db, actor.shopId, membershipId);
  const shifts = await listShifts(scope, actor, {membershipId, range});
  return {
    ...member,
    ...range,
    serverTime: scope.now,
    ...sumShifts(shifts),
    days: groupShiftsByDate(shifts, listDates(range)),
  };
}
