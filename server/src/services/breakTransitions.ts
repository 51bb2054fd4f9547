import {loadShopState} from '../db/shopState.js';
import {findDueAutoBreaks} from '../domain/breaks.js';
import type {ClockedInMember} from '../domain/shopState.js';
import {addMinutes, getEarliest} from '../domain/time.js';
import type {Break, BreakKind} from '../schemas/shift.js';
import type {ShopScope} from './shopScope.js';

export async function openBreak(
  {db, now, state, events}: ShopScope,
  actorId: string | null,
  member: ClockedInMember,
  kind: BreakKind,
): Promise<Break> {
  events.push({
    actorId,
    membershipId: member.id,
    change: {action: 'break.started', kind},
  });
  return db
    .insertInto('breaks')
    .values({
      shiftId: member.openShift.id,
      kind,
      startAt: now,
      scheduledEndAt: addMinutes(now, state.shop.breakLengthMin),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function closeBreak(
  {db, now, events}: ShopScope,
  actorId: string | null,
  membershipId: string,
  shiftBreak: Break,
): Promise<void> {
  events.push({actorId, membershipId, change: {action: 'break.ended'}});
  await db
    .updateTable('breaks')
    .set({endAt: getEarliest(now, shiftBreak.scheduledEndAt)})
    .where('id', '=', shiftBreak.id)
    .execute();
}

async function closeExpiredBreaks(scope: ShopScope): Promise<void> {
  for (const member of scope.state.members) {
    const shiftBreak = member.openShift?.openBreak;
    if (shiftBreak && shiftBreak.scheduledEndAt <= scope.now) {
      await closeBreak(scope, null, member.id, shiftBreak);
    }
  }
}

async function openDueAutoBreaks(scope: ShopScope): Promise<void> {
  for (const member of findDueAutoBreaks(scope.state, scope.now)) {
    await openBreak(scope, null, member, 'auto');
  }
}

/** Applies the transitions that are due at `scope.now` and keeps `scope.state` current. */
export async function applyBreakTransitions(scope: ShopScope): Promise<void> {
  for (const applyTransitions of [closeExpiredBreaks, openDueAutoBreaks]) {
    const eventCount = scope.events.length;
    await applyTransitions(scope);
    if (scope.events.length > eventCount) {
      const {shop, day} = scope.state;
      scope.state = await loadShopState(scope.db, shop.id, day);
    }
  }
}
