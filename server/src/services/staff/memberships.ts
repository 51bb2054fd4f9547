import type {Database} from '../../db/database.js';
import {selectStaff, updateMembership} from '../../db/memberships.js';
import {sendNotification} from '../../db/notifications.js';
import {saveShop} from '../../db/shops.js';
import {isClockedIn} from '../../domain/shopState.js';
import {getEntrySource} from '../../domain/waitlist.js';
import {ApiError, createNotFoundError} from '../../errors.js';
import type {Membership} from '../../schemas/staff.js';
import {deleteSignInCode} from '../accounts/signInCodes.js';
import {getActiveMember} from '../guards.js';
import {createUnauthenticatedError, revokeSessions} from '../sessions.js';
import {closeShift} from '../shifts/shifts.js';
import type {ShopScope} from '../shopScope.js';
import {cancelActiveTurn} from '../turns/turns.js';

export const NO_INVITE = {inviteCode: null, inviteExpiresAt: null};

/** Locks the row, because `releaseUser` can change it under another shop's lock. */
export function getMembership(
  {db, state}: ShopScope,
  membershipId: string,
): Promise<Membership> {
  return selectStaff(db, state.shop.id)
    .where('id', '=', membershipId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('Membership', membershipId),
    );
}

export function createMembershipStateError(
  {id, role, status, hasAccount}: Membership,
  operation: string,
): ApiError {
  return new ApiError(
    'INVALID_MEMBERSHIP_STATE',
    `Cannot ${operation} membership ${id} with role ${role}, status ${status} and hasAccount ${hasAccount}.`,
  );
}

/**
 * Prepares the user for a new membership, or throws if she has an active one. A shop that
 * deactivated her loses its link to her account, so it can never issue a sign-in code for it.
 */
export async function releaseUser(db: Database, userId: string): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createUnauthenticatedError);
  const membership = await db
    .updateTable('memberships')
    .set({userId: null})
    .where('userId', '=', userId)
    .returning('status')
    .executeTakeFirst();
  // The exception rolls the update back.
  if (membership?.status === 'active') {
    throw new ApiError(
      'ALREADY_IN_SHOP',
      `User ${userId} has an active membership.`,
    );
  }
  await sendNotification(db, {kind: 'user', userId});
}

function canManage({role, status, hasAccount}: Membership): boolean {
  return role === 'manager' && status === 'active' && hasAccount;
}

function listOtherStaff(
  {db, state}: ShopScope,
  membershipId: string,
): Promise<Membership[]> {
  return selectStaff(db, state.shop.id)
    .where('id', '!=', membershipId)
    .execute();
}

export async function assertNotLastManager(
  scope: ShopScope,
  membership: Membership,
): Promise<void> {
  const otherStaff = await listOtherStaff(scope, membership.id);
  if (canManage(membership) && !otherStaff.some(canManage)) {
    throw new ApiError(
      'LAST_MANAGER',
      `Membership ${membership.id} is the only active manager with an account.`,
    );
  }
}

async function clearWaitlistRequests(
  {db, state}: ShopScope,
  membershipId: string,
): Promise<void> {
  for (const entry of state.waitlist) {
    if (entry.requestedMembershipId === membershipId) {
      await db
        .updateTable('waitlistEntries')
        .set({
          requestedMembershipId: null,
          source: getEntrySource(entry, null),
        })
        .where('id', '=', entry.id)
        .execute();
    }
  }
}

/** Ends the work and the access of an active member. The caller then updates her status. */
export async function endActivity(
  scope: ShopScope,
  actorId: string,
  {id, userId}: Membership,
): Promise<void> {
  const member = getActiveMember(scope.state, id);
  if (member.activeTurn) {
    await cancelActiveTurn(scope, actorId, member.activeTurn);
  }
  if (isClockedIn(member)) {
    await closeShift(scope, actorId, member);
  }
  await clearWaitlistRequests(scope, id);
  if (userId) {
    await deleteSignInCode(scope.db, userId);
    await revokeSessions(scope.db, userId, scope.now);
  }
}

/** The row stays for the history. Removing the shop's only member deactivates the shop. */
export async function removeMembership(
  scope: ShopScope,
  actorId: string,
  membership: Membership,
): Promise<void> {
  const {db, now, events} = scope;
  const {id, shopId, status} = membership;
  if ((await listOtherStaff(scope, id)).length === 0) {
    await saveShop(db, shopId, {active: false});
  } else {
    await assertNotLastManager(scope, membership);
  }
  if (status === 'active') {
    await endActivity(scope, actorId, membership);
  }
  await updateMembership(db, id, {
    ...NO_INVITE,
    status: 'inactive',
    userId: null,
    removedAt: now,
  });
  events.push({actorId, membershipId: id, change: {action: 'staff.removed'}});
}
