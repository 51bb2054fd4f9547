import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import type {DB} from './generatedTypes.js';
import {addStatementNames} from './preparedQuery.js';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** Releases the shop lock of a server process that became unreachable inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function getConnectionConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
}

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool(getConnectionConfig(databaseUrl));
  const logError = (error: Error) =>
    logger.warn({err: error}, 'Database connection failed');
  pool.on('error', logError);
  // A checked-out client reports a lost connection on itself, not on the pool.
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({pool: addStatementNames(pool)}),
    plugins: [new CamelCasePlugin()],
  });
}
