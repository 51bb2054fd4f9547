import {userInfo} from 'node:os';
import {fileURLToPath} from 'node:url';
import dotenv from 'dotenv';
import pg from 'pg';
import {createDatabase, createPool} from '../src/db/database.js';
import {migrateDatabase} from '../src/db/migrate.js';
import {createLogger} from '../src/logger.js';

dotenv.config({
  path: fileURLToPath(new URL('../.env', import.meta.url)),
  quiet: true,
});

/** Takes only the server's address and login from `DATABASE_URL`; its database name is replaced. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
  } catch (error) {
    const {message, code} = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}). ` +
        'Start it, or set DATABASE_URL in the environment or in server/.env.',
      {cause: error},
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database, optionally as a copy of `templateName`, unless it exists. Returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template1',
): Promise<string> {
  const {rowCount} = await runMaintenanceQuery(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function ensureMigratedDatabase(
  databaseName: string,
): Promise<string> {
  const databaseUrl = await ensureDatabase(databaseName);
  const db = createDatabase(createPool(databaseUrl, createLogger('warn')));
  try {
    await migrateDatabase(db);
  } finally {
    await db.destroy();
  }
  return databaseUrl;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

export function createDatabaseName(purpose: string): string {
  return `turnbloom_${purpose}_${crypto.randomUUID().slice(0, 8)}`;
}
