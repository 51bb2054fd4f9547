import type {Context} from '../../context.js';
import {findByIdempotencyKey} from '../../db/idempotency.js';
import {
  MEMBERSHIP_COLUMNS,
  selectStaff,
  updateMembership,
} from '../../db/memberships.js';
import {sendNotification} from '../../db/notifications.js';
import {compareDisplayNames} from '../../domain/displayNames.js';
import {ApiError} from '../../errors.js';
import type {
  AddStaffRequest,
  Membership,
  SignInCode,
  UpdateStaffRequest,
} from '../../schemas/staff.js';
import {createSignInCode, deleteSignInCode} from '../accounts/signInCodes.js';
import {getChangedFields} from '../changedFields.js';
import {getService} from '../guards.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {createAlreadyOnStaffError, generateInvite} from './invites.js';
import {
  assertNotLastManager,
  createMembershipStateError,
  endActivity,
  getMembership,
  NO_INVITE,
  removeMembership,
} from './memberships.js';

const MAX_STAFF_COUNT = 200;

export async function listStaff(
  {db}: Context,
  shopId: string,
): Promise<Membership[]> {
  const staff = await selectStaff(db, shopId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return staff.sort(compareDisplayNames);
}

async function assertCanAddStaff(
  {db, state}: ShopScope,
  email: string | undefined,
): Promise<void> {
  const staff = await selectStaff(db, state.shop.id).execute();
  const existing = staff.find(membership => membership.email === email);
  if (existing?.status === 'active') {
    throw createAlreadyOnStaffError(existing.id);
  }
  if (!existing && staff.length >= MAX_STAFF_COUNT) {
    throw new ApiError(
      'STAFF_LIMIT_REACHED',
      `A shop has at most ${MAX_STAFF_COUNT} memberships.`,
    );
  }
}

/**
 * An email that the shop already knows reuses its membership, which keeps the history but not the role.
 * A repeated `idempotencyKey` returns the membership that the first request created.
 */
export function addStaff(
  context: Context,
  actor: MemberActor,
  {displayName, email}: AddStaffRequest,
  idempotencyKey?: string,
): Promise<Membership> {
  return runShopTransaction(context, actor, async scope => {
    const {db, now, events} = scope;
    const existingMembership = await findByIdempotencyKey(
      db
        .selectFrom('memberships')
        .select(MEMBERSHIP_COLUMNS)
        .where('shopId', '=', actor.shopId),
      idempotencyKey,
    );
    if (existingMembership) {
      return existingMembership;
    }
    await assertCanAddStaff(scope, email);
    const values = {
      displayName,
      role: 'technician',
      status: email ? 'invited' : 'active',
      userId: null,
      removedAt: null,
      idempotencyKey,
      ...(email ? generateInvite(now) : NO_INVITE),
    } as const;
    const membership = await db
      .insertInto('memberships')
      .values({...values, shopId: actor.shopId, email, createdAt: now})
      .onConflict(conflict =>
        conflict.columns(['shopId', 'email']).doUpdateSet(values),
      )
      .returning(MEMBERSHIP_COLUMNS)
      .executeTakeFirstOrThrow();
    events.push({
      actorId: actor.membershipId,
      membershipId: membership.id,
      change: {action: email ? 'staff.invited' : 'staff.added'},
    });
    return membership;
  });
}

async function assertCanUpdateStaff(
  scope: ShopScope,
  membership: Membership,
  {status, role, excludedServiceIds = []}: UpdateStaffRequest,
): Promise<void> {
  for (const serviceId of excludedServiceIds) {
    getService(scope.state, serviceId);
  }
  // Activating an invitee lets the desk clock her in; only her own join links an account.
  if (status === 'inactive' && membership.status === 'invited') {
    throw createMembershipStateError(membership, 'deactivate');
  }
  if (status === 'inactive' || role === 'technician') {
    await assertNotLastManager(scope, membership);
  }
}

export function updateStaff(
  context: Context,
  actor: MemberActor,
  membershipId: string,
  patch: UpdateStaffRequest,
): Promise<Membership> {
  return runShopTransaction(context, actor, async scope => {
    const {db, events} = scope;
    const actorId = actor.membershipId;
    const membership = await getMembership(scope, membershipId);
    await assertCanUpdateStaff(scope, membership, patch);
    const changedFields = getChangedFields(membership, patch);
    if (changedFields.length === 0) {
      return membership;
    }

    const isDeactivation =
      membership.status === 'active' && patch.status === 'inactive';
    if (isDeactivation) {
      await endActivity(scope, actorId, membership);
    }
    if (membership.userId) {
      // A code that was issued for a technician must not open a manager's account.
      if (changedFields.includes('role')) {
        await deleteSignInCode(db, membership.userId);
      }
      await sendNotification(db, {kind: 'user', userId: membership.userId});
    }
    if (changedFields.includes('excludedServiceIds')) {
      events.push({actorId, membershipId, change: {action: 'skills.updated'}});
    }
    events.push({actorId, membershipId, change: {action: 'staff.updated'}});
    return updateMembership(
      db,
      membershipId,
      isDeactivation ? {...patch, ...NO_INVITE} : patch,
    );
  });
}

export function removeStaff(
  context: Context,
  actor: MemberActor,
  membershipId: string,
): Promise<void> {
  return runShopTransaction(context, actor, async scope => {
    const membership = await getMembership(scope, membershipId);
    await removeMembership(scope, actor.membershipId, membership);
  });
}

/** The code gives control of the account, so its owner must have joined this shop and still be active in it. */
export function issueSignInCode(
  context: Context,
  actor: MemberActor,
  membershipId: string,
): Promise<SignInCode> {
  return runShopTransaction(context, actor, async scope => {
    const membership = await getMembership(scope, membershipId);
    const {id, userId, role, status} = membership;
    if (!userId || role !== 'technician' || status !== 'active') {
      throw createMembershipStateError(membership, 'issue a sign-in code for');
    }
    return createSignInCode(scope, actor.membershipId, {id, userId});
  });
}
