import {EventEmitter} from 'node:events';
import type {DestinationStream} from 'pino';
import {BackgroundTasks} from './backgroundTasks.js';
import type {Config} from './config.js';
import type {Context} from './context.js';
import {createDatabase, createPool} from './db/database.js';
import {createLogger} from './logger.js';
import {createSocketPushSender} from './push/socketPushSender.js';

export function createProductionContext(
  {databaseUrl, logLevel}: Pick<Config, 'databaseUrl' | 'logLevel'>,
  logDestination?: DestinationStream,
): Context {
  const logger = createLogger(logLevel, logDestination);
  const pool = createPool(databaseUrl, logger);
  const db = createDatabase(pool);
  return {
    pool,
    db,
    clock: {now: () => new Date()},
    pushSender: createSocketPushSender(db),
    logger,
    backgroundTasks: new BackgroundTasks(logger),
    shopCommits: new EventEmitter(),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.backgroundTasks.waitUntilIdle();
  await context.pool.end();
}
