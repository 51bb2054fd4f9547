import type {PushSender} from '../context.js';
import type {Database} from '../db/database.js';
import {sendNotification} from '../db/notifications.js';

/** Delivers over the live socket of the device's session, from whichever process holds it. */
export function createSocketPushSender(db: Database): PushSender {
  return {
    async send(token, payload) {
      const device = await db
        .selectFrom('deviceTokens')
        .select('sessionId')
        .where('token', '=', token)
        .executeTakeFirst();
      if (device) {
        await sendNotification(db, {kind: 'push', ...device, payload});
      }
    },
  };
}
