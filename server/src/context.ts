import type pg from 'pg';
import type {Logger} from 'pino';
import type {Database} from './db/database.js';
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
}
