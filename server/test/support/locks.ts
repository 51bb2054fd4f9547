import {sql} from 'kysely';
import {waitUntil} from './concurrency.js';

/** Locks one row in a transaction that stays open until the test commits it. */
export async function lockRow({db}, table, column, value) {
  const transaction = await db.startTransaction().execute();
  await transaction
    .selectFrom(table)
    .select(column)
    .where(column, '=', value)
    .forUpdate()
    .execute();
  return transaction;
}

export function waitForLockWait({db}) {
  return waitUntil(async () => {
    const {rows} = await sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'
    `.execute(db);
    return rows.length > 0;
  });
}
