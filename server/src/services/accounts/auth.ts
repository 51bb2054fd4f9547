import type {Context} from '../../context.js';
import type {Database} from '../../db/database.js';
import {ApiError} from '../../errors.js';
import type {
  ChangePasswordRequest,
  Credentials,
  ResetPasswordRequest,
  SessionToken,
} from '../../schemas/auth.js';
import {
  assertNotDeactivated,
  type Caller,
  createSession,
  deleteExpiredSessions,
  revokeSessions,
} from '../sessions.js';
import {
  countAttempt,
  deleteExpiredAttempts,
  limitFailedAttempts,
  resetAttempts,
} from './attemptLimits.js';
import {hashSecret, verifySecret} from './secrets.js';
import {deleteSignInCode, matchSignInCode} from './signInCodes.js';

interface VerifiedUser {
  userId: string;
  passwordHash: string;
}

function createCredentialsError(): ApiError {
  return new ApiError(
    'INVALID_CREDENTIALS',
    'email and password match no account.',
  );
}

export async function verifyCredentials(
  context: Context,
  {email, password}: Credentials,
  clientAddress: string,
): Promise<VerifiedUser> {
  const verifiedUser = await limitFailedAttempts(
    context,
    'password',
    {email, clientAddress},
    async () => {
      const user = await context.db
        .selectFrom('users')
        .select(['id as userId', 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
      return (await verifySecret(user?.passwordHash, password))
        ? user
        : undefined;
    },
  );
  if (!verifiedUser) {
    throw createCredentialsError();
  }
  return verifiedUser;
}

/** The password can change while it is being verified; the old one must not authorize anything after that. */
async function lockVerifiedUser(
  db: Database,
  {userId, passwordHash}: VerifiedUser,
): Promise<void> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('passwordHash', '=', passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createCredentialsError);
}

async function savePasswordHash(
  db: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await db
    .updateTable('users')
    .set({passwordHash})
    .where('id', '=', userId)
    .execute();
}

export async function registerUser(
  context: Context,
  {email, password}: Credentials,
  clientAddress: string,
): Promise<SessionToken> {
  await countAttempt(context, 'address', clientAddress);
  const passwordHash = await hashSecret(password);
  const now = context.clock.now();
  return context.db.transaction().execute(async db => {
    const user = await db
      .insertInto('users')
      .values({email, passwordHash, createdAt: now})
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!user) {
      throw new ApiError('EMAIL_TAKEN', 'An account with this email exists.');
    }
    return {token: await createSession(db, user.id, now)};
  });
}

/** Also deletes all expired sessions and attempt counters, so those tables need no job. */
export async function signIn(
  context: Context,
  credentials: Credentials,
  clientAddress: string,
): Promise<SessionToken> {
  const user = await verifyCredentials(context, credentials, clientAddress);
  const {userId} = user;
  const now = context.clock.now();
  await assertNotDeactivated(
    context.db,
    {userId, email: credentials.email},
    now,
  );
  await deleteExpiredSessions(context.db, now);
  await deleteExpiredAttempts(context);
  return context.db.transaction().execute(async db => {
    await lockVerifiedUser(db, user);
    return {token: await createSession(db, userId, now)};
  });
}

export function signOut(
  context: Context,
  {userId, sessionId}: Caller,
): Promise<void> {
  return context.db
    .transaction()
    .execute(db =>
      revokeSessions(db, userId, context.clock.now(), {onlyId: sessionId}),
    );
}

export async function changePassword(
  context: Context,
  {email, userId, sessionId}: Caller,
  {currentPassword, newPassword}: ChangePasswordRequest,
  clientAddress: string,
): Promise<void> {
  const user = await verifyCredentials(
    context,
    {email, password: currentPassword},
    clientAddress,
  );
  const passwordHash = await hashSecret(newPassword);
  await context.db.transaction().execute(async db => {
    await deleteSignInCode(db, userId);
    await lockVerifiedUser(db, user);
    await savePasswordHash(db, userId, passwordHash);
    await revokeSessions(db, userId, context.clock.now(), {
      exceptId: sessionId,
    });
  });
}

function createSignInCodeError(): ApiError {
  return new ApiError(
    'INVALID_SIGN_IN_CODE',
    'signInCode is wrong, expired or used, or belongs to another email.',
  );
}

export async function resetPassword(
  context: Context,
  {email, signInCode, newPassword}: ResetPasswordRequest,
  clientAddress: string,
): Promise<SessionToken> {
  const storedCode = await limitFailedAttempts(
    context,
    'signInCode',
    {email, clientAddress},
    () => matchSignInCode(context, email, signInCode),
  );
  if (!storedCode) {
    throw createSignInCodeError();
  }
  const {userId, codeHash} = storedCode;
  const passwordHash = await hashSecret(newPassword);
  const now = context.clock.now();
  await resetAttempts(context, 'password', email);
  return context.db.transaction().execute(async db => {
    // A concurrent request can use, replace or delete the code after it matched.
    if ((await deleteSignInCode(db, userId)) !== codeHash) {
      throw createSignInCodeError();
    }
    await savePasswordHash(db, userId, passwordHash);
    await revokeSessions(db, userId, now);
    return {token: await createSession(db, userId, now)};
  });
}
