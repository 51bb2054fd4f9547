import pg from 'pg';
import type {Logger} from 'pino';
import {getConnectionConfig} from './database.js';
import {type Notification, NOTIFICATION_CHANNEL} from './notifications.js';

const CHECK_INTERVAL_MS = 1000;
const QUERY_TIMEOUT_MS = 5000;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onNotification(notification: Notification): void;
  /** Called after a reconnection. The notifications sent in the meantime are lost. */
  onRestore(): void;
}

async function connectListener({
  databaseUrl,
  logger,
  onNotification,
}: ListenerOptions): Promise<pg.Client> {
  const client = new pg.Client({
    ...getConnectionConfig(databaseUrl),
    application_name: 'turnbloom-listener',
    query_timeout: QUERY_TIMEOUT_MS,
  });
  client.on('error', error =>
    logger.warn({err: error}, 'LISTEN connection failed'),
  );
  client.on('notification', ({payload = ''}) => {
    try {
      onNotification(JSON.parse(payload));
    } catch (error) {
      logger.error({err: error}, 'Notification handling failed');
    }
  });
  await client.connect();
  try {
    await client.query(`listen ${NOTIFICATION_CHANNEL}`);
  } catch (error) {
    await client.end();
    throw error;
  }
  return client;
}

/**
 * Listens on a dedicated connection. A periodic query detects a lost
 * connection, also one that reports no error, and a new connection replaces it.
 */
export async function startNotificationListener(
  options: ListenerOptions,
): Promise<{stop(): Promise<void>}> {
  let client = await connectListener(options);
  let pendingCheck: Promise<void> | null = null;

  async function checkConnection(): Promise<void> {
    try {
      await client.query('select 1');
    } catch {
      await client.end();
      client = await connectListener(options);
      options.logger.info('LISTEN connection restored');
      options.onRestore();
    }
  }

  const timer = setInterval(() => {
    pendingCheck ??= checkConnection()
      .catch(error =>
        options.logger.warn({err: error}, 'LISTEN reconnection failed'),
      )
      .finally(() => (pendingCheck = null));
  }, CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      await pendingCheck;
      await client.end();
    },
  };
}
