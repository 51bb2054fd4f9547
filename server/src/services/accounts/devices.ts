import type {Context} from '../../context.js';
import type {RegisterDeviceRequest} from '../../schemas/device.js';
import type {MemberCaller} from '../sessions.js';

/** A session has one device token, and a token moves to the session that registered it last. */
export async function registerDevice(
  context: Context,
  {sessionId, membershipId}: MemberCaller,
  {token, platform}: RegisterDeviceRequest,
): Promise<void> {
  await context.db.transaction().execute(async db => {
    // The lock orders this registration with another one, and with a revocation of the session.
    const session = await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .where('revokedAt', 'is', null)
      .forUpdate()
      .executeTakeFirst();
    if (!session) {
      return;
    }
    await db
      .deleteFrom('deviceTokens')
      .where('sessionId', '=', sessionId)
      .execute();
    const updatedAt = context.clock.now();
    const values = {sessionId, membershipId, platform, updatedAt};
    await db
      .insertInto('deviceTokens')
      .values({token, ...values})
      .onConflict(conflict => conflict.column('token').doUpdateSet(values))
      .execute();
  });
}
