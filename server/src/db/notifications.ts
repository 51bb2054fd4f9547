import {type RawBuilder, sql} from 'kysely';
import type {BoardEvent, PushPayload} from '../schemas/live.js';
import type {Database} from './database.js';

export const NOTIFICATION_CHANNEL = 'turnbloom';

export interface BoardNotification {
  kind: 'board';
  shopId: string;
  version: number;
  type: BoardEvent['type'];
  turnId?: string;
}

/** A message to every server process. Inside a transaction, it is delivered on commit. */
export type Notification =
  | BoardNotification
  | {kind: 'push'; sessionId: string; payload: PushPayload}
  /** The sessions or the membership of the user changed; her sockets are authenticated again. */
  | {kind: 'user'; userId: string}
  /** The settings or the active flag of the shop changed; its sockets are authenticated again. */
  | {kind: 'shop'; shopId: string};

export function buildNotifyCall(notification: Notification): RawBuilder<void> {
  return sql`pg_notify(${NOTIFICATION_CHANNEL}, ${JSON.stringify(notification)})`;
}

export async function sendNotification(
  db: Database,
  notification: Notification,
): Promise<void> {
  await sql`select ${buildNotifyCall(notification)}`.execute(db);
}
