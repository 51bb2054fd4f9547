import {type SelectQueryBuilder, sql} from 'kysely';
import type {DB} from './generatedTypes.js';

/**
 * Returns the row that an earlier request with `idempotencyKey` created.
 * `shopRows` selects one shop's rows, and the caller holds that shop's lock.
 */
export async function findByIdempotencyKey<Table extends keyof DB, Row>(
  shopRows: SelectQueryBuilder<DB, Table, Row>,
  idempotencyKey: string | undefined,
) {
  if (!idempotencyKey) {
    return undefined;
  }
  return shopRows
    .where(sql.ref('idempotencyKey'), '=', idempotencyKey)
    .executeTakeFirst();
}
