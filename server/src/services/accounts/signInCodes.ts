import type {Context} from '../../context.js';
import type {Database} from '../../db/database.js';
import {addMinutes} from '../../domain/time.js';
import type {SignInCode} from '../../schemas/staff.js';
import type {ShopScope} from '../shopScope.js';
import {generateCode, hashSecret, verifySecret} from './secrets.js';

const VALIDITY_MIN = 15;
const MAX_ATTEMPT_COUNT = 5;

/** Replaces any earlier code of the user. Only the hash is stored. */
export async function createSignInCode(
  {db, now, events}: ShopScope,
  actorId: string | null,
  {id: membershipId, userId}: {id: string; userId: string},
): Promise<SignInCode> {
  const signInCode = generateCode();
  const values = {
    codeHash: await hashSecret(signInCode),
    expiresAt: addMinutes(now, VALIDITY_MIN),
    attemptCount: 0,
  };
  await db
    .insertInto('signInCodes')
    .values({userId, ...values})
    .onConflict(conflict => conflict.column('userId').doUpdateSet(values))
    .execute();
  events.push({
    actorId,
    membershipId,
    change: {action: 'staff.sign_in_code_issued'},
  });
  return {signInCode, expiresAt: values.expiresAt};
}

/** Uses one attempt of the account's code. Returns the stored code if `signInCode` matches it. */
export async function matchSignInCode(
  {db, clock}: Context,
  email: string,
  signInCode: string,
): Promise<{userId: string; codeHash: string} | undefined> {
  const storedCode = await db
    .updateTable('signInCodes')
    .set(eb => ({attemptCount: eb('attemptCount', '+', 1)}))
    .where(
      'userId',
      '=',
      db.selectFrom('users').select('id').where('email', '=', email),
    )
    .where('expiresAt', '>', clock.now())
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .returning(['userId', 'codeHash'])
    .executeTakeFirst();
  const isMatch = await verifySecret(storedCode?.codeHash, signInCode);
  return isMatch ? storedCode : undefined;
}

/** Returns the hash of the deleted code, if the user had one. */
export async function deleteSignInCode(
  db: Database,
  userId: string,
): Promise<string | undefined> {
  const deletedCode = await db
    .deleteFrom('signInCodes')
    .where('userId', '=', userId)
    .returning('codeHash')
    .executeTakeFirst();
  return deletedCode?.codeHash;
}
