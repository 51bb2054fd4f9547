import type {Context} from '../context.js';
import type {Database} from '../db/database.js';
import {
  derivePushes,
  findNewNextMember,
  type Push,
  type ShopChange,
} from '../domain/pushes.js';
import type {ClockedInMember} from '../domain/shopState.js';
import {addMinutes, getLatest} from '../domain/time.js';

const NEXT_PUSH_INTERVAL_MIN = 10;

/**
 * Records a `rotation.next` push for `member`. Returns false if she had one
 * within `NEXT_PUSH_INTERVAL_MIN` and has finished no turn since.
 */
async function recordNextPush(
  db: Database,
  member: ClockedInMember,
  now: Date,
): Promise<boolean> {
  const cutoff = getLatest(
    addMinutes(now, -NEXT_PUSH_INTERVAL_MIN),
    member.finishedTurns.at(-1)?.endedAt ?? null,
  );
  const {numUpdatedRows} = await db
    .updateTable('shifts')
    .set({nextPushSentAt: now})
    .where('id', '=', member.openShift.id)
    .where(eb =>
      eb.or([
        eb('nextPushSentAt', 'is', null),
        eb('nextPushSentAt', '<', cutoff),
      ]),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function sendPush(
  {db, pushSender, logger}: Context,
  {membershipId, payload}: Push,
): Promise<void> {
  const devices = await db
    .selectFrom('deviceTokens')
    .select('token')
    .where('membershipId', '=', membershipId)
    .execute();
  for (const {token} of devices) {
    await pushSender
      .send(token, payload)
      .catch(error => logger.warn({err: error, membershipId}, 'Push failed'));
  }
}

/** Sends the pushes of a committed `change` to every registered device of their recipients. */
export async function sendPushes(
  context: Context,
  change: ShopChange,
): Promise<void> {
  for (const push of derivePushes(change)) {
    await sendPush(context, push);
  }
  const member = findNewNextMember(change);
  if (member && (await recordNextPush(context.db, member, change.now))) {
    await sendPush(context, {
      membershipId: member.id,
      payload: {type: 'rotation.next'},
    });
  }
}
