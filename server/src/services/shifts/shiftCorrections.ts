import type {Context} from '../../context.js';
import {getMemberSummary} from '../../db/memberships.js';
import {insertCorrection} from '../../db/shiftCorrections.js';
import {loadAdjacentShifts, replaceBreaks} from '../../db/shifts.js';
import {attachContainedTurns} from '../../db/turns.js';
import {
  applyShiftEdit,
  type EditedTimes,
  type RequestedTimes,
} from '../../domain/shiftEdit.js';
import {assertShiftIsValid} from '../../domain/shiftValidation.js';
import {addMinutes} from '../../domain/time.js';
import {ApiError} from '../../errors.js';
import type {
  AddShiftRequest,
  CorrectShiftRequest,
} from '../../schemas/shiftCorrection.js';
import type {ShiftRecord} from '../../schemas/timesheet.js';
import {assertNoActiveTurn, getActiveMember} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {createReadScope, getRevision, getShift} from './shiftRecords.js';

/** Returns the times to store, or throws. `stored` is null for a new shift. */
export async function resolveTimes(
  {db, now}: Pick<ShopScope, 'db' | 'now'>,
  membershipId: string,
  requested: RequestedTimes,
  stored: ShiftRecord | null,
): Promise<EditedTimes> {
  // Restoring the seconds moves a time by less than one minute.
  const adjacentShifts = await loadAdjacentShifts(db, membershipId, {
    startAt: addMinutes(requested.clockInAt, -1),
    endAt: addMinutes(requested.clockOutAt ?? now, 1),
  });
  const otherShifts = adjacentShifts.filter(({id}) => id !== stored?.id);
  const times = applyShiftEdit(requested, stored, otherShifts);
  assertShiftIsValid(times, otherShifts, {now, isNew: !stored});
  return times;
}

async function recordCorrection(
  scope: ShopScope,
  actor: MemberActor,
  shiftId: string,
  {reason, before}: {reason: string; before: ShiftRecord | null},
): Promise<ShiftRecord> {
  const after = await getShift(scope, actor, shiftId);
  await insertCorrection(scope.db, {
    shopId: actor.shopId,
    shiftId,
    correctedBy: actor.membershipId,
    createdAt: scope.now,
    reason,
    before,
    after,
  });
  scope.events.push({
    actorId: actor.membershipId,
    membershipId: after.membershipId,
    change: {action: before ? 'shift.corrected' : 'shift.added', shiftId},
  });
  return after;
}

function hasOpenBreak({breaks}: ShiftRecord): boolean {
  return breaks.some(shiftBreak => !shiftBreak.endAt);
}

/** The correction is private, but the shared history explains a status change on the board. */
function recordStatusChange(
  {events}: ShopScope,
  actor: MemberActor,
  before: ShiftRecord,
  after: ShiftRecord,
): void {
  const ids = {actorId: actor.membershipId, membershipId: after.membershipId};
  if (!before.clockOutAt && after.clockOutAt) {
    events.push({...ids, change: {action: 'shift.closed'}});
  } else if (hasOpenBreak(before) && !hasOpenBreak(after)) {
    events.push({...ids, change: {action: 'break.ended'}});
  }
}

/** A request that changes no time records no correction. */
export async function correctShift(
  context: Context,
  actor: MemberActor,
  shiftId: string,
  {revision, reason, ...requested}: CorrectShiftRequest,
): Promise<ShiftRecord> {
  await runShopTransaction(context, actor, async scope => {
    const before = await getShift(scope, actor, shiftId);
    const {membershipId} = before;
    if (revision !== before.revision) {
      throw new ApiError(
        'SHIFT_CHANGED',
        `revision is not the current revision of shift ${shiftId}.`,
      );
    }
    if (!before.clockOutAt && requested.clockOutAt) {
      assertNoActiveTurn(getActiveMember(scope.state, membershipId));
    }
    const times = await resolveTimes(scope, membershipId, requested, before);
    if (getRevision(times) === before.revision) {
      return;
    }
    await scope.db
      .updateTable('shifts')
      .set({clockInAt: times.clockInAt, clockOutAt: times.clockOutAt})
      .where('id', '=', shiftId)
      .execute();
    await replaceBreaks(scope.db, shiftId, times.breaks);
    const after = await recordCorrection(scope, actor, shiftId, {
      reason,
      before,
    });
    await attachContainedTurns(scope.db, after, scope.now);
    recordStatusChange(scope, actor, before, after);
  });
  // Read after the commit, because the correction can make a break transition due.
  return getShift(createReadScope(context), actor, shiftId);
}

export function addShift(
  context: Context,
  actor: MemberActor,
  {membershipId, reason, ...requested}: AddShiftRequest,
): Promise<ShiftRecord> {
  return runShopTransaction(context, actor, async scope => {
    await getMemberSummary(scope.db, actor.shopId, membershipId);
    const times = await resolveTimes(scope, membershipId, requested, null);
    const {id} = await scope.db
      .insertInto('shifts')
      .values({
        shopId: actor.shopId,
        membershipId,
        openedBy: actor.membershipId,
        clockInAt: times.clockInAt,
        clockOutAt: times.clockOutAt,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await replaceBreaks(scope.db, id, times.breaks);
    const shift = await recordCorrection(scope, actor, id, {
      reason,
      before: null,
    });
    await attachContainedTurns(scope.db, shift, scope.now);
    return getShift(scope, actor, id);
  });
}
