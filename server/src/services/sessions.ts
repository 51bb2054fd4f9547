import {createHash, randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import type {Context} from '../context.js';
import type {Database} from '../db/database.js';
import {sendNotification} from '../db/notifications.js';
import {prepareQuery} from '../db/preparedQuery.js';
import {addMinutes} from '../domain/time.js';
import {ApiError} from '../errors.js';
import type {MemberActor} from './shopScope.js';

const IDLE_TIMEOUT_MIN = 30 * 24 * 60;
/** `lastUsedAt` is written at most this often, so most requests only read. */
const TOUCH_INTERVAL_MIN = 60;

export interface Caller {
  sessionId: string;
  userId: string;
  email: string;
  /** The caller's active membership; null if she has none. */
  member: (MemberActor & {isShopActive: boolean}) | null;
}

export type MemberCaller = Caller & MemberActor;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Returns the token. Only its hash is stored. */
export async function createSession(
  db: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({userId, tokenHash: hashToken(token), lastUsedAt: now})
    .execute();
  return token;
}

/**
 * Revokes the user's sessions, or the subset that `filter` selects, and deletes their
 * device tokens. The rows stay so that `authenticate` can report a deactivation.
 */
export async function revokeSessions(
  db: Database,
  userId: string,
  now: Date,
  filter: {onlyId?: string; exceptId?: string} = {},
): Promise<void> {
  let sessionIds = db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId);
  if (filter.onlyId) {
    sessionIds = sessionIds.where('id', '=', filter.onlyId);
  }
  if (filter.exceptId) {
    sessionIds = sessionIds.where('id', '!=', filter.exceptId);
  }
  await db
    .updateTable('sessions')
    .set({revokedAt: now})
    .where('id', 'in', sessionIds)
    .where('revokedAt', 'is', null)
    .execute();
  await db
    .deleteFrom('deviceTokens')
    .where('sessionId', 'in', sessionIds)
    .execute();
  await sendNotification(db, {kind: 'user', userId});
}

export async function deleteExpiredSessions(
  db: Database,
  now: Date,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', addMinutes(now, -IDLE_TIMEOUT_MIN))
    .execute();
}

/** Throws if the user was deactivated and has no pending invite. */
export async function assertNotDeactivated(
  db: Database,
  {userId, email}: {userId: string; email: string},
  now: Date,
): Promise<void> {
  const memberships = await db
    .selectFrom('memberships')
    .select(['userId', 'status', 'inviteExpiresAt'])
    .where(eb => eb.or([eb('userId', '=', userId), eb('email', '=', email)]))
    .execute();
  const isDeactivated = memberships.some(
    membership =>
      membership.userId === userId && membership.status === 'inactive',
  );
  const hasPendingInvite = memberships.some(
    ({inviteExpiresAt}) => inviteExpiresAt !== null && inviteExpiresAt > now,
  );
  if (isDeactivated && !hasPendingInvite) {
    throw new ApiError(
      'MEMBERSHIP_INACTIVE',
      `The membership of user ${userId} is inactive.`,
    );
  }
}

const findSession = prepareQuery('session', (db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.userId', '=', 'users.id')
        .on(eb => eb('memberships.status', '=', sql.lit('active'))),
    )
    .leftJoin('shops', 'shops.id', 'memberships.shopId')
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'sessions.lastUsedAt',
      'sessions.revokedAt',
      'users.email',
      'memberships.id as membershipId',
      'memberships.role',
      'memberships.shopId',
      'shops.timeZone',
      'shops.active as isShopActive',
    ])
    .where('tokenHash', '=', tokenHash),
);

export function createUnauthenticatedError(): ApiError {
  return new ApiError(
    'UNAUTHENTICATED',
    'The session token is missing, unknown, expired or revoked.',
  );
}

export async function authenticate(
  {db, clock}: Context,
  token: string | undefined,
): Promise<Caller> {
  const now = clock.now();
  const session = token ? await findSession(db, hashToken(token)) : undefined;
  if (!session || addMinutes(session.lastUsedAt, IDLE_TIMEOUT_MIN) <= now) {
    throw createUnauthenticatedError();
  }
  const {sessionId, userId, email, membershipId, role, shopId, timeZone} =
    session;
  const isShopActive = session.isShopActive === true;
  const member =
    membershipId && role && shopId && timeZone
      ? {membershipId, role, shopId, timeZone, isShopActive}
      : null;
  // This check precedes the revocation check, so a deactivated member learns the cause.
  if (!member) {
    await assertNotDeactivated(db, session, now);
  }
  if (session.revokedAt) {
    throw createUnauthenticatedError();
  }
  if (addMinutes(session.lastUsedAt, TOUCH_INTERVAL_MIN) <= now) {
    await db
      .updateTable('sessions')
      .set({lastUsedAt: now})
      .where('id', '=', sessionId)
      .execute();
  }
  return {sessionId, userId, email, member};
}

export function requireMember(caller: Caller): MemberCaller {
  if (!caller.member) {
    throw new ApiError('NO_SHOP', 'The caller has no active membership.');
  }
  if (!caller.member.isShopActive) {
    throw new ApiError(
      'SHOP_INACTIVE',
      `Shop ${caller.member.shopId} is inactive.`,
    );
  }
  return {...caller, ...caller.member};
}

export function requireManager(caller: Caller): MemberCaller {
  const member = requireMember(caller);
  if (member.role !== 'manager') {
    throw new ApiError('FORBIDDEN', 'This route requires the manager role.');
  }
  return member;
}
