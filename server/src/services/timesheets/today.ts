import type {Context} from '../../context.js';
import {loadShiftTurns} from '../../db/shifts.js';
import {getBusinessDate, getWeek} from '../../domain/time.js';
import {countTurnsByService} from '../../domain/timesheet.js';
import {sumShifts} from '../../domain/workedTime.js';
import type {CurrentShift, Today} from '../../schemas/today.js';
import {createReadScope, listShifts} from '../shifts/shiftRecords.js';
import type {MemberActor} from '../shopScope.js';

export async function getToday(
  context: Context,
  actor: MemberActor,
  requestedDate: string | undefined,
): Promise<Today> {
  const scope = createReadScope(context);
  const date = requestedDate ?? getBusinessDate(scope.now, actor.timeZone);
  const week = getWeek(date);
  const weekShifts = await listShifts(scope, actor, {
    membershipId: actor.membershipId,
    range: week,
  });
  const shifts = weekShifts.filter(shift => shift.date === date);
  const turns = await loadShiftTurns(
    scope.db,
    shifts.map(shift => shift.id),
  );
  return {
    date,
    serverTime: scope.now,
    ...sumShifts(shifts),
    shifts,
    turns,
    serviceTotals: countTurnsByService(turns),
    week: {...week, ...sumShifts(weekShifts)},
  };
}

export async function getCurrentShift(
  context: Context,
  actor: MemberActor,
): Promise<CurrentShift> {
  const scope = createReadScope(context);
  const {membershipId, timeZone} = actor;
  const date = getBusinessDate(scope.now, timeZone);
  const [shift] = await listShifts(scope, actor, {membershipId, isOpen: true});
  const todayShifts = await listShifts(scope, actor, {
    membershipId,
    range: {from: date, to: date},
  });
  const earlierShifts = todayShifts.filter(({id}) => id !== shift?.id);
  return {
    date,
    serverTime: scope.now,
    shift: shift ?? null,
    turns: shift ? await loadShiftTurns(scope.db, [shift.id]) : [],
    earlierWorkedMin: sumShifts(earlierShifts).workedMin,
  };
}
