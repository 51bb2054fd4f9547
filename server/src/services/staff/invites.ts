import type {Context} from '../../context.js';
import type {Database} from '../../db/database.js';
import {selectStaff, updateMembership} from '../../db/memberships.js';
import {loadShop} from '../../db/shops.js';
import {addMinutes} from '../../domain/time.js';
import {ApiError} from '../../errors.js';
import type {Account} from '../../schemas/account.js';
import type {Membership} from '../../schemas/staff.js';
import {limitFailedAttempts} from '../accounts/attemptLimits.js';
import {generateCode} from '../accounts/secrets.js';
import type {Caller} from '../sessions.js';
import type {MemberActor, ShopScope} from '../shopScope.js';
import {runShopTransaction} from '../shopTransaction.js';
import {
  createMembershipStateError,
  getMembership,
  NO_INVITE,
  releaseUser,
  removeMembership,
} from './memberships.js';

const VALIDITY_MIN = 7 * 24 * 60;

export function generateInvite(now: Date) {
  return {
    inviteCode: generateCode(),
    inviteExpiresAt: addMinutes(now, VALIDITY_MIN),
  };
}

export function createAlreadyOnStaffError(membershipId: string): ApiError {
  return new ApiError(
    'ALREADY_ON_STAFF',
    `Membership ${membershipId} has this email.`,
  );
}

/** An email is unique in a shop, so a removed membership that has it gives it up. */
async function reserveEmail(
  {db, state}: ShopScope,
  email: string,
): Promise<void> {
  const owner = await selectStaff(db, state.shop.id)
    .where('email', '=', email)
    .executeTakeFirst();
  if (owner) {
    throw createAlreadyOnStaffError(owner.id);
  }
  await db
    .updateTable('memberships')
    .set({email: null})
    .where('shopId', '=', state.shop.id)
    .where('email', '=', email)
    .execute();
}

/** Replaces any earlier code. A technician with no phone stays active until she joins. */
export function issueInviteCode(
  context: Context,
  actor: MemberActor,
  membershipId: string,
  newEmail: string | undefined,
): Promise<Membership> {
  return runShopTransaction(context, actor, async scope => {
    const membership = await getMembership(scope, membershipId);
    if (membership.hasAccount || membership.status === 'inactive') {
      throw createMembershipStateError(membership, 'invite');
    }
    const email = newEmail ?? membership.email;
    if (!email) {
      throw new ApiError(
        'VALIDATION_FAILED',
        `email is required because membership ${membershipId} has none.`,
        {fields: {email: 'too_small'}},
      );
    }
    if (email !== membership.email) {
      await reserveEmail(scope, email);
    }
    scope.events.push({
      actorId: actor.membershipId,
      membershipId,
      change: {action: 'staff.invited'},
    });
    return updateMembership(scope.db, membershipId, {
      email,
      ...generateInvite(scope.now),
    });
  });
}

/** An invitee is removed from the staff; a technician with no phone loses only the code and the email. */
export function withdrawInvite(
  context: Context,
  actor: MemberActor,
  membershipId: string,
): Promise<void> {
  return runShopTransaction(context, actor, async scope => {
    const membership = await getMembership(scope, membershipId);
    if (!membership.inviteCode) {
      throw createMembershipStateError(membership, 'withdraw the invite of');
    }
    if (membership.status === 'invited') {
      return removeMembership(scope, actor.membershipId, membership);
    }
    await updateMembership(scope.db, membershipId, {...NO_INVITE, email: null});
    scope.events.push({
      actorId: actor.membershipId,
      membershipId,
      change: {action: 'staff.updated'},
    });
  });
}

function findInvite(
  db: Database,
  email: string,
  inviteCode: string,
  now: Date,
) {
  return db
    .selectFrom('memberships')
    .select(['id', 'shopId'])
    .where('email', '=', email)
    .where('inviteCode', '=', inviteCode)
    .where('inviteExpiresAt', '>', now)
    .executeTakeFirst();
}

function createInviteCodeError(): ApiError {
  return new ApiError(
    'INVALID_INVITE_CODE',
    'inviteCode is wrong, expired or used, or belongs to another email.',
  );
}

export async function joinShop(
  context: Context,
  {userId, email}: Caller,
  inviteCode: string,
  clientAddress: string,
): Promise<Account> {
  const invite = await limitFailedAttempts(
    context,
    'inviteCode',
    {email, clientAddress},
    () => findInvite(context.db, email, inviteCode, context.clock.now()),
  );
  if (!invite) {
    throw createInviteCodeError();
  }
  const {id, shopId} = invite;
  return runShopTransaction(
    context,
    {shopId, membershipId: null},
    async ({db, now, events}) => {
      // The code can be used, reissued or withdrawn during the wait for the lock.
      if ((await findInvite(db, email, inviteCode, now))?.id !== id) {
        throw createInviteCodeError();
      }
      const shop = await loadShop(db, shopId);
      if (!shop.active) {
        throw new ApiError('SHOP_INACTIVE', `Shop ${shopId} is inactive.`);
      }
      await releaseUser(db, userId);
      const membership = await updateMembership(db, id, {
        ...NO_INVITE,
        userId,
        status: 'active',
      });
      events.push({
        actorId: id,
        membershipId: id,
        change: {action: 'staff.joined'},
      });
      return {user: {id: userId, email}, membership, shop};
    },
  );
}
