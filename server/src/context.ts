import type {EventEmitter} from 'node:events';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {BackgroundTasks} from './backgroundTasks.js';
import type {Database} from './db/database.js';
import type {BoardNotification} from './db/notifications.js';
import type {ShopState} from './domain/shopState.js';
import type {PushPayload} from './schemas/live.js';

export interface Clock {
  now(): Date;
}

export interface PushSender {
  send(token: string, payload: PushPayload): Promise<void>;
}

/** The dependencies of every service. An entry point builds it once. */
export interface Context {
  pool: pg.Pool;
  db: Database;
  clock: Clock;
  pushSender: PushSender;
  logger: Logger;
  backgroundTasks: BackgroundTasks;
  /** Gives the live feed of this process each committed state, which saves it a query. */
  shopCommits: EventEmitter<{commit: [BoardNotification, ShopState]}>;
}
