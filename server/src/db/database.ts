import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import type {DB} from './generatedTypes.js';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logError = (error: Error) =>
    logger.warn({err: error}, 'Database connection failed');
  pool.on('error', logError);
  // A checked-out client reports a lost connection on itself, not on the pool.
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin()],
  });
}
