import express from 'express';
import {createApp} from '../src/app.js';
import type {Context} from '../src/context.js';
import {
  closeContext,
  createProductionContext,
} from '../src/productionContext.js';
import {startServer} from '../src/server.js';
import {
  createDatabaseName,
  dropDatabase,
  ensureMigratedDatabase,
} from './postgres.js';
import {RunningClock} from './runningClock.js';

const HOST = '127.0.0.1';

interface TestServer {
  url: string;
  context: Context;
  clock: RunningClock;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Serves `staticDirectory` and the API on one loopback origin, with an empty database of its own. */
export async function startTestServer({
  staticDirectory,
}: {
  staticDirectory: string;
}): Promise<TestServer> {
  const databaseName = createDatabaseName('e2e');
  const databaseUrl = await ensureMigratedDatabase(databaseName);
  const clock = new RunningClock();
  const context = {
    ...createProductionContext({databaseUrl, logLevel: 'warn'}),
    clock,
  };
  const server = await startServer({
    context,
    databaseUrl,
    host: HOST,
    port: 0,
    requestListener: express().use(
      express.static(staticDirectory),
      createApp(context),
    ),
  });
  return {
    url: `http://${HOST}:${server.port}`,
    context,
    clock,
    async stop() {
      await server.stop();
      await closeContext(context);
      await dropDatabase(databaseName);
    },
  };
}
