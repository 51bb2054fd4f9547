import type {Context} from '../../context.js';
import {getArrivalCredit} from '../../domain/credit.js';
import {checkGeofence, MAX_ACCURACY_M} from '../../domain/geofence.js';
import {
  type ClockedInMember,
  isClockedIn,
  type Member,
  type ShopSettings,
} from '../../domain/shopState.js';
import {ApiError} from '../../errors.js';
import type {Acknowledgement} from '../../schemas/common.js';
import type {LocationFix, Shift} from '../../schemas/shift.js';
import {closeBreak} from '../breakTransitions.js';
import {assertNoActiveTurn, getActiveMember} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {getShift} from './shiftRecords.js';

/** Returns the location columns of a shift, or throws if the geofence refuses `fix`. */
function verifyFix(shop: ShopSettings, fix: LocationFix) {
  const {result, distanceM} = checkGeofence(shop, fix);
  if (result === 'LOW_ACCURACY') {
    throw new ApiError(
      result,
      `accuracy must be between 0 and ${MAX_ACCURACY_M} m.`,
    );
  }
  if (result === 'OUT_OF_ZONE') {
    throw new ApiError(result, 'distanceM exceeds radiusM.', {
      distanceM,
      radiusM: shop.radiusM,
    });
  }
  return {
    clockInLat: fix.lat,
    clockInLng: fix.lng,
    clockInAccuracyM: fix.accuracy,
    distanceM,
  };
}

function assertClockedInToday({state}: ShopScope, actor: MemberActor): void {
  const {openShift} = getActiveMember(state, actor.membershipId);
  if (!openShift || openShift.clockInAt < state.day.startAt) {
    throw new ApiError(
      'LOCATION_REQUIRED',
      'fix is required unless the caller has an open shift that started today.',
    );
  }
}

async function applyLateArrivalCredit(
  {db, now, state, events}: ShopScope,
  member: Member,
): Promise<void> {
  const amount = getArrivalCredit(state);
  if (amount === 0 || member.finishedTurns.length > 0) {
    return;
  }
  const earlierShift = await db
    .selectFrom('shifts')
    .select('id')
    .where('membershipId', '=', member.id)
    .where('clockInAt', '>=', state.day.startAt)
    .executeTakeFirst();
  if (earlierShift) {
    return;
  }
  await db
    .insertInto('creditAdjustments')
    .values({
      shopId: state.shop.id,
      membershipId: member.id,
      kind: 'late_arrival',
      amount,
      reason: '',
      createdAt: now,
    })
    .execute();
  events.push({
    actorId: null,
    membershipId: member.id,
    change: {action: 'credit.late_arrival', amount},
  });
}

/** Opens a shift for `membershipId`. `fix` is the location of `actor`. */
export function clockIn(
  context: Context,
  actor: MemberActor,
  membershipId: string,
  fix: LocationFix | undefined,
): Promise<Shift> {
  return runShopTransaction(context, actor, async scope => {
    const member = getActiveMember(scope.state, membershipId);
    if (member.openShift) {
      return getShift(scope, actor, member.openShift.id);
    }
    if (!fix) {
      assertClockedInToday(scope, actor);
    }
    const location = fix && verifyFix(scope.state.shop, fix);

    scope.events.push({
      actorId: actor.membershipId,
      membershipId,
      change: {action: 'shift.opened'},
    });
    await applyLateArrivalCredit(scope, member);
    const shift = await scope.db
      .insertInto('shifts')
      .values({
        ...location,
        shopId: actor.shopId,
        membershipId,
        openedBy: actor.membershipId,
        clockInAt: scope.now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return {...shift, breaks: [], workedMin: 0, breakMin: 0};
  });
}

export async function closeShift(
  scope: ShopScope,
  actorId: string | null,
  {id: membershipId, openShift}: ClockedInMember,
): Promise<void> {
  if (openShift.openBreak) {
    await closeBreak(scope, actorId, membershipId, openShift.openBreak);
  }
  await scope.db
    .updateTable('shifts')
    .set({clockOutAt: scope.now})
    .where('id', '=', openShift.id)
    .execute();
  scope.events.push({actorId, membershipId, change: {action: 'shift.closed'}});
}

export function clockOut(
  context: Context,
  actor: MemberActor,
  membershipId: string,
): Promise<Acknowledgement> {
  return runShopTransaction(context, actor, async scope => {
    const member = getActiveMember(scope.state, membershipId);
    assertNoActiveTurn(member);
    if (!isClockedIn(member)) {
      return {isChanged: false};
    }
    await closeShift(scope, actor.membershipId, member);
    return {isChanged: true};
  });
}
