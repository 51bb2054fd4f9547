import {test as baseTest, expect, inject} from 'vitest';
import {ManualClock} from '../../dev/manualClock.js';
import {
  createDatabaseName,
  dropDatabase,
  ensureDatabase,
} from '../../dev/postgres.js';
import {RecordingPushSender} from '../../dev/recordingPushSender.js';
import {createApp} from '../../src/app.js';
import {
  closeContext,
  createProductionContext,
} from '../../src/productionContext.js';
import {startServer} from '../../src/server.js';
import {createShop} from './builders.js';
import {LogRecorder} from './logRecorder.js';

/** Saturday 2027-01-09, 09:00 in Los Angeles. */
export const START_TIME = '2027-01-09T17:00:00.000Z';

export const test = baseTest
  .extend('databaseUrl', {scope: 'file'}, async ({}, {onCleanup}) => {
    const databaseName = createDatabaseName('test');
    onCleanup(() => dropDatabase(databaseName));
    return ensureDatabase(databaseName, inject('templateName'));
  })
  .extend('clock', () => new ManualClock(START_TIME))
  // Every test that uses a context also checks that the most verbose log holds no secret.
  .extend('log', ({onTestFailed}, {onCleanup}) => {
    const log = new LogRecorder();
    onTestFailed(() => console.error('Server errors:', log.getErrors()));
    onCleanup(() => expect(log.findLeakedSecrets()).toEqual([]));
    return log;
  })
  .extend('context', ({databaseUrl, clock, log}, {onCleanup}) => {
    const context = {
      ...createProductionContext({databaseUrl, logLevel: 'trace'}, log),
      clock,
      pushSender: new RecordingPushSender(),
    };
    onCleanup(() => closeContext(context));
    return context;
  })
  .extend('server', async ({context, databaseUrl, log}, {onCleanup}) => {
    const {port, stop} = await startServer({
      context,
      databaseUrl,
      host: '127.0.0.1',
      port: 0,
      requestListener: log.observe(createApp(context)),
      isDeadlineJobEnabled: false,
    });
    onCleanup(stop);
    return {context, url: `http://127.0.0.1:${port}`};
  })
  .extend('shop', ({server}) => createShop(server));
