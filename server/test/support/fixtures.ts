import {createServer} from 'node:http';
import {once} from 'node:events';
import {test as baseTest, inject} from 'vitest';
import {ManualClock} from '../../dev/manualClock.js';
import {
  createDatabaseName,
  dropDatabase,
  ensureDatabase,
} from '../../dev/postgres.js';
import {RecordingPushSender} from '../../dev/recordingPushSender.js';
import {createApp} from '../../src/app.js';
import {createDatabase, createPool} from '../../src/db/database.js';
import {createLogger} from '../../src/logger.js';
import {createShop} from './builders.js';

/** Saturday 2027-01-09, 09:00 in Los Angeles. */
export const START_TIME = '2027-01-09T17:00:00.000Z';

export const test = baseTest
  .extend('databaseUrl', {scope: 'file'}, async ({}, {onCleanup}) => {
    const databaseName = createDatabaseName('test');
    onCleanup(() => dropDatabase(databaseName));
    return ensureDatabase(databaseName, inject('templateName'));
  })
  .extend('clock', () => new ManualClock(START_TIME))
  .extend('context', ({databaseUrl, clock}, {onCleanup}) => {
    const logger = createLogger('error');
    const pool = createPool(databaseUrl, logger);
    onCleanup(() => pool.end());
    const pushSender = new RecordingPushSender();
    return {pool, db: createDatabase(pool), clock, pushSender, logger};
  })
  .extend('server', async ({context}, {onCleanup}) => {
    const httpServer = createServer(createApp(context)).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    onCleanup(() => void httpServer.close());
    return {context, url: `http://127.0.0.1:${httpServer.address().port}`};
  })
  .extend('shop', ({server}) => createShop(server));
