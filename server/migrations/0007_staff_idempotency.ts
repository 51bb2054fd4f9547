import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table memberships
      add column idempotency_key text,
      add unique (shop_id, idempotency_key);
  `.execute(db);
}
